import { PassThrough } from 'node:stream';

import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';

import { streamArchive } from '../../src/features/exports/streamArchive.ts';
import { publishArticle } from '../support/articles.ts';
import { createComment, likeContent } from '../support/comments.ts';
import { createCommunity, createPost } from '../support/communities.ts';
import { followUser } from '../support/follows.ts';
import { uploadImage } from '../support/images.ts';
import { getLibrary, importFile, readArchive } from '../support/imports.ts';
import {
  addToWatchlist,
  createList,
  markWatched,
  putListItem,
  rateTitle,
} from '../support/lists.ts';
import { createAttempt, createQuiz, startQuestion } from '../support/quizzes.ts';
import { publishReview } from '../support/reviews.ts';
import { visitor } from '../support/testServer.ts';
import { createTitle, createTitles } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

const FORMULA_TEXTS = ['=1+1', '+1', '-30-', '@home', "'=quoted"];

async function downloadExport(user, query = {}) {
  return (await user.api.get('/me/export').query(query).responseType('blob').expect(200)).body;
}

describe('an exported library', () => {
  let user;
  let archive;

  beforeAll(async () => {
    user = await createUser();
    const namesakes = await createTitles(2, { originalName: 'Crash' });
    await rateTitle(user, namesakes[1], 3.5);
    await addToWatchlist(user, namesakes[1]);
    await createList(user, { name: 'Empty' });
    const list = await createList(user, {
      name: '=Top, "ranked"',
      description: '- One\n- <b>Two</b>',
      template: 'ranked',
      targetCount: 10,
      titles: namesakes,
    });
    for (const text of FORMULA_TEXTS) {
      const title = await createTitle({ originalName: text });
      await markWatched(user, title, { watchedOn: '2024-03-04', note: text });
      await putListItem(user, list, title, { note: text }).expect(200);
    }
    archive = await downloadExport(user);
  });

  it('is restored in a new account', async () => {
    const newUser = await createUser();

    await importFile(newUser, archive);

    expect(await getLibrary(newUser)).toEqual(await getLibrary(user));
  });

  it('changes nothing in its own account', async () => {
    const expectedLibrary = await getLibrary(user);

    await importFile(user, archive);

    expect(await getLibrary(user)).toEqual(expectedLibrary);
  });

  it('has no CSV cell that starts a formula', async () => {
    const csvFiles = Object.entries(await readArchive(archive)).filter(([path]) =>
      path.endsWith('.csv'),
    );

    const cells = csvFiles.flatMap(([, text]) => parse(text).flat());

    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });
});

describe('an exported account', () => {
  let user;
  let otherUser;
  let image;
  let textByPath;

  beforeAll(async () => {
    [user, otherUser] = [await createUser(), await createUser()];
    const [title, quiz] = [await createTitle(), await createQuiz()];
    for (const author of [otherUser, user]) {
      const article = await publishArticle(author);
      await publishReview(author, title);
      await createComment(author, article);
      await likeContent(author, article);
      await createPost(author, await createCommunity(author));
      const peer = author === user ? otherUser : user;
      await followUser(author, peer);
      await author.api
        .post('/reports')
        .send({ targetType: 'profile', targetId: peer.id, reason: 'spam' });
      await startQuestion(await createAttempt(author, quiz), 0);
      image = await uploadImage(author);
    }
    textByPath = await readArchive(await downloadExport(user));
  });

  it.each([
    'profile',
    'ratings',
    'reviews',
    'articles',
    'article-drafts',
    'comments',
    'likes',
    'communities',
    'posts',
    'following',
    'followers',
    'reports',
    'quiz-attempts',
  ])("has only the user's own record in %s.json", (name) => {
    expect(JSON.parse(textByPath[`data/${name}.json`])).toHaveLength(1);
  });

  it("does not have another user's email address", () => {
    expect(JSON.stringify(textByPath)).not.toContain(otherUser.email);
  });

  it.each([true, false])('has uploaded images if includesMedia=%s', async (includesMedia) => {
    const paths = Object.keys(await readArchive(await downloadExport(user, { includesMedia })));

    expect(paths.includes(`images/${image.id}.webp`)).toBe(includesMedia);
  });
});

it('requires sign-in', () => visitor.get('/me/export').expect(401));

it('aborts the archive when an entry fails', async () => {
  const error = new Error('The query failed');
  const entry = { path: 'a.csv', isCompressible: true, openStream: () => Promise.reject(error) };

  await expect(streamArchive([entry], new PassThrough())).rejects.toBe(error);
});
