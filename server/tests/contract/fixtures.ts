import { randomUUID } from 'node:crypto';

import { seedCities } from '../../src/features/cities/seed.ts';
import { buildTrendRecapsJob } from '../../src/features/trends/jobs.ts';
import { publishArticle } from '../support/articles.ts';
import { createComment, createReply } from '../support/comments.ts';
import { createCommunity, createPost, joinCommunity } from '../support/communities.ts';
import { blockUser } from '../support/contents.ts';
import { createReadyVideo, createUnapprovedTitle } from '../support/feed.ts';
import { followUser } from '../support/follows.ts';
import { uploadImage } from '../support/images.ts';
import { uploadFile } from '../support/imports.ts';
import { importProgrammes, importShowtimeRows } from '../support/listings.ts';
import { createList } from '../support/lists.ts';
import { createStaffUser, listModerationItems, sendReport } from '../support/moderation.ts';
import { createAttempt, createQuiz, startQuestion } from '../support/quizzes.ts';
import { publishReview } from '../support/reviews.ts';
import { db, services } from '../support/testServer.ts';
import { createTitle, createTitles } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

/** The location and the day of the default showtime and broadcast. */
export const LISTING_QUERY = { lat: -23.55, lng: -46.64, date: '2099-01-20' };

/** Each key is the path prefix under which an id of that resource appears. */
const RESOURCE_FACTORIES = {
  titles: () => createTitle({ cast: [{ personName: `Actor ${randomUUID()}` }] }),
  users: () => createUser(),
  quizzes: () => createQuiz(),
  images: ({ owner }) => uploadImage(owner),
  articles: ({ owner }) => publishArticle(owner),
  contents: ({ getResource }) => getResource('articles'),
  videos: ({ owner }) => createReadyVideo(owner),
  reviews: async ({ owner, getResource }) => publishReview(owner, await getResource('titles')),
  comments: async ({ owner, getResource }) => createComment(owner, await getResource('contents')),
  posts: async ({ owner, getResource }) => createPost(owner, await getResource('communities')),
  lists: async ({ owner, getResource }) =>
    createList(owner, { isPublic: true, titles: [await getResource('titles')] }),
  async imports({ owner }) {
    const originalName = randomUUID();
    await createTitles(2, { originalName, year: 2001 });
    return uploadFile(owner, ['Name,Year,Rating', `${originalName},2001,4`, 'Unrated,2001,9000']);
  },
  async people({ getResource }) {
    await getResource('titles');
    return (await db.query('SELECT id FROM people LIMIT 1')).rows[0];
  },
  async communities({ owner, getResource }) {
    const community = await createCommunity(owner);
    await joinCommunity(await getResource('users'), community);
    return community;
  },
  async 'quiz-attempts'({ owner, getResource }) {
    const attempt = await createAttempt(owner, await getResource('quizzes'));
    await startQuestion(attempt, 0);
    return attempt;
  },
  'moderation/titles': () => createUnapprovedTitle(),
  async 'moderation/cases'({ owner, getResource }) {
    const article = await publishArticle(await getResource('users'));
    await sendReport(owner, 'article', article).expect(200);
    const cases = await listModerationItems(owner, 'cases');
    return cases.find(({ targetId }) => targetId === article.id);
  },
  async 'moderation/decisions'({ owner }) {
    await owner.api.post('/moderation/suspensions').send({ userId: (await createUser()).id });
    return (await listModerationItems(owner, 'decisions'))[0];
  },
};

export const RESOURCE_TYPES = Object.keys(RESOURCE_FACTORIES);

/** `getResource(type)` creates one resource of `owner` on first use, and then returns the same. */
function createFixtureFor(owner) {
  const resources = {};
  const fixture = {
    owner,
    getResource: (type) => (resources[type] ??= RESOURCE_FACTORIES[type](fixture)),
  };
  return fixture;
}

/** Returns a fixture whose owner is a new user with the role that `operation` requires. */
export async function createFixture(operation) {
  return createFixtureFor(await (operation.access === 'staff' ? createStaffUser() : createUser()));
}

/** Gives a staff user two resources of each type, so that collections have items and cursors. */
export async function createPopulatedFixture() {
  await seedCities(db);
  await importShowtimeRows([{}]);
  await importProgrammes([{}]);

  const owner = await createStaffUser();
  const fixtures = [createFixtureFor(owner), createFixtureFor(owner)];
  for (const { getResource } of fixtures) {
    for (const type of RESOURCE_TYPES) await getResource(type);
    const otherUser = await getResource('users');
    await followUser(otherUser, owner);
    await followUser(owner, otherUser);
    await createReply(otherUser, await getResource('comments'));
    await blockUser(owner, await createUser());
    await owner.api.put(`/titles/${(await createTitle()).id}/review`).send({ body: 'A draft' });
  }
  await buildTrendRecapsJob.runJob(services);
  return fixtures[1];
}
