import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { publishArticle, saveArticleDraft, VALID_BODY_HTML } from '../support/articles.ts';
import { createComment, createReply, likeContent } from '../support/comments.ts';
import { hideContent } from '../support/contents.ts';
import { clearRating, createList, getListItems, putListItem, rateTitle } from '../support/lists.ts';
import { sendWhileRowIsLocked } from '../support/locks.ts';
import { createStaffUser, listModerationItems, sendUndo } from '../support/moderation.ts';
import { getReview, publishReview } from '../support/reviews.ts';
import { db, visitor } from '../support/testServer.ts';
import { createTitle, getTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';
import { SHORT_CLIP, uploadVideo } from '../support/videos.ts';

let staff;
let user;
let source;
let target;

async function addTitle(name = randomUUID()) {
  return (await user.api.post('/titles').send({ name, kind: 'movie', year: 2000 }).expect(200))
    .body;
}

function sendMerge(sourceTitle = source, targetTitle = target) {
  return staff.api
    .post(`/moderation/titles/${sourceTitle.id}/merge`)
    .send({ targetId: targetTitle.id });
}

async function approveSource() {
  return (await staff.api.post(`/moderation/titles/${source.id}/approve`).expect(200)).body;
}

async function getReviewDrafts() {
  return (await user.api.get('/me/review-drafts').expect(200)).body.items;
}

async function createListWithNotes(targetNote, sourceNote) {
  const list = await createList(user);
  await putListItem(user, list, target, { note: targetNote }).expect(200);
  await putListItem(user, list, source, { note: sourceNote }).expect(200);
  return list;
}

function createArticleFields(title) {
  return {
    bodyHtml: `${VALID_BODY_HTML}<figure data-title-id="${title.id}"></figure>`,
    titleIds: [title.id],
  };
}

beforeAll(async () => {
  staff = await createStaffUser();
});

beforeEach(async () => {
  user = await createUser();
  source = await addTitle();
  target = await createTitle();
});

describe('approval', () => {
  it('makes the title searchable for everyone', async () => {
    await approveSource();

    const { body } = await visitor.get('/titles').query({ query: source.name }).expect(200);
    expect(body.items).toMatchObject([{ id: source.id }]);
  });

  it('returns the title to the queue on undo', async () => {
    await sendUndo(staff, await approveSource()).expect(200);

    expect((await listModerationItems(staff, 'titles')).map(({ id }) => id)).toContain(source.id);
  });
});

describe('merging', () => {
  it('suggests a title with a similar name', async () => {
    const expectedTitle = await createTitle({ originalName: 'Central do Brasil', year: 1999 });
    const { id } = await addTitle('Central do Brazil');

    const { body } = await staff.api.get(`/moderation/titles/${id}/candidates`).expect(200);

    expect(body.items).toMatchObject([{ id: expectedTitle.id }]);
  });

  it('keeps an id as an alias through two merges', async () => {
    const intermediateTitle = await addTitle();
    await sendMerge(source, intermediateTitle).expect(200);
    await sendMerge(intermediateTitle, target).expect(200);

    expect((await getTitle(source)).id).toBe(target.id);
  });

  it('refuses to merge a title into itself', async () => {
    await sendMerge(source, source).expect(400);
  });

  it('refuses to remove a catalog title', async () => {
    await sendMerge(target, source).expect(409);
  });

  it('cannot be undone', async () => {
    const { body: decision } = await sendMerge().expect(200);

    await sendUndo(staff, decision).expect(409);
  });

  it.each(['source', 'target'])(
    'keeps the newer rating when it is on the %s',
    async (newerSide) => {
      await rateTitle(user, newerSide === 'source' ? target : source, 2);
      await rateTitle(user, newerSide === 'source' ? source : target, 5);

      await sendMerge().expect(200);

      expect(await getTitle(target)).toMatchObject({ avgRating: 5, ratingCount: 1 });
    },
  );

  it('keeps a rating over a newer cleared one', async () => {
    await rateTitle(user, target, 3);
    await clearRating(user, source);

    await sendMerge().expect(200);

    expect((await getTitle(target)).avgRating).toBe(3);
  });

  it('moves a review and gives it the newer rating', async () => {
    const review = await publishReview(user, source, { ratingScore: 4 });
    await rateTitle(user, target, 2);

    await sendMerge().expect(200);

    expect(await getReview(visitor, review)).toMatchObject({ titleId: target.id, ratingScore: 2 });
  });

  it('creates no draft for a user with one review', async () => {
    await publishReview(user, source);

    await sendMerge().expect(200);

    expect(await getReviewDrafts()).toEqual([]);
  });

  it('keeps both reviews and both drafts of a user in one draft', async () => {
    const texts = [];
    for (const title of [source, target]) {
      const [reviewBody, draftBody] = [`Review of ${title.id}`, `Draft about ${title.id}`];
      await publishReview(user, title, { body: reviewBody });
      await user.api.put(`/titles/${title.id}/review`).send({ body: draftBody }).expect(200);
      texts.push(reviewBody, draftBody);
    }

    await sendMerge().expect(200);

    const [draft] = await getReviewDrafts();
    expect(draft.body.split('\n\n').sort()).toEqual(texts.sort());
  });

  it("moves the older review's likes and comments to the newer one", async () => {
    const olderReview = await publishReview(user, target);
    await likeContent(staff, olderReview);
    await createReply(user, await createComment(staff, olderReview));
    const newerReview = await publishReview(user, source);

    await sendMerge().expect(200);

    expect(await getReview(visitor, newerReview)).toMatchObject({ likeCount: 1, commentCount: 2 });
  });

  it('leaves no comment count on a hidden review that its author later replaces', async () => {
    const hiddenReview = await publishReview(user, target);
    await createComment(staff, hiddenReview);
    await hideContent(hiddenReview);
    const keptReview = await publishReview(user, source);

    await sendMerge().expect(200);
    await user.api.delete(`/reviews/${keptReview.id}`).expect(204);

    expect((await publishReview(user, target)).commentCount).toBe(0);
  });

  it('joins the notes of a list that holds both titles', async () => {
    const list = await createListWithNotes('On film.', 'With Ana.');

    await sendMerge().expect(200);

    expect(await getListItems(user, list.id)).toMatchObject([
      { titleId: target.id, note: 'On film.\nWith Ana.' },
    ]);
  });

  it('keeps a note that does not fit as a review draft', async () => {
    const sourceNote = 's'.repeat(200);
    await createListWithNotes('t'.repeat(200), sourceNote);

    await sendMerge().expect(200);

    expect(await getReviewDrafts()).toMatchObject([{ titleId: target.id, body: sourceNote }]);
  });

  it('keeps an item in a list from which the target was removed', async () => {
    const list = await createList(user, { titles: [source, target] });
    await user.api.delete(`/lists/${list.id}/items/${target.id}`).expect(200);

    await sendMerge().expect(200);

    expect(await getListItems(user, list.id)).toMatchObject([{ titleId: target.id }]);
  });

  it.each(['', '/draft'])('rewrites the titles in /articles/:id%s', async (pathSuffix) => {
    const article = await publishArticle(user, createArticleFields(source));

    await sendMerge().expect(200);

    const { body } = await user.api.get(`/articles/${article.id}${pathSuffix}`).expect(200);
    expect(body).toMatchObject({ ...createArticleFields(target), bodyTitles: [{ id: target.id }] });
  });

  it('resolves the merged id in a draft that is saved later', async () => {
    await sendMerge().expect(200);

    const { body } = await saveArticleDraft(user, randomUUID(), createArticleFields(source)).expect(
      200,
    );

    expect(body).toMatchObject(createArticleFields(target));
  });

  it('filters articles by the merged id', async () => {
    const { id } = await publishArticle(user, createArticleFields(source));

    await sendMerge().expect(200);

    const { body } = await visitor.get(`/articles?titleId=${source.id}`).expect(200);
    expect(body.items).toMatchObject([{ id }]);
  });

  it('filters videos by the merged id', async () => {
    const { id } = await uploadVideo(user, SHORT_CLIP, { titleIds: source.id });

    await sendMerge().expect(200);

    const { body } = await visitor.get(`/videos?titleId=${source.id}`).expect(200);
    expect(body.items).toMatchObject([{ id }]);
  });

  it("does not deadlock with the deletion of a reader's account", async () => {
    await publishReview(user, target);
    const newerReview = await publishReview(user, source);
    const reader = await createUser();
    await rateTitle(reader, target, 3);
    await likeContent(reader, newerReview);
    const requests = [sendMerge(), reader.api.delete('/me')];

    expect(await sendWhileRowIsLocked('contents', newerReview.id, requests)).toEqual([200, 204]);
  });

  it('accounts for every table that references titles', async () => {
    const movedTables = [
      'content_titles',
      'list_items',
      'listed_titles',
      'moderation_decisions',
      'ratings',
      'review_drafts',
      'reviews',
      'title_aliases',
      'title_submissions',
      'trend_entries',
      'trend_on_air_shows',
    ];
    const catalogDataTables = ['awards', 'credits', 'people', 'title_search', 'title_translations'];

    const { rows } = await db.query(
      `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'titles'::regclass`,
    );

    expect(rows.map(({ name }) => name).sort()).toEqual(
      [...movedTables, ...catalogDataTables].sort(),
    );
  });
});
