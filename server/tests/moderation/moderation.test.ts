import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { updateUserRole } from '../../src/features/moderation/userQueries.ts';
import { publishArticle } from '../support/articles.ts';
import { createComment } from '../support/comments.ts';
import { createCommunity, createPost, joinCommunity, sendPost } from '../support/communities.ts';
import { blockUser, createContent, hideContent } from '../support/contents.ts';
import { uploadImage } from '../support/images.ts';
import { createList } from '../support/lists.ts';
import {
  createStaffUser,
  listModerationItems,
  sendReport,
  sendSuspension,
  sendUndo,
} from '../support/moderation.ts';
import { getReview, publishReview, REVIEW_CONTENT } from '../support/reviews.ts';
import { db, visitor } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUsers } from '../support/users.ts';

let title;
let staff;
let author;
let reporters;
let review;

beforeAll(async () => {
  title = await createTitle();
});

beforeEach(async () => {
  staff = await createStaffUser();
  [author, ...reporters] = await createUsers(6);
  review = await publishReview(author, title);
});

async function reportTarget(users, targetType = 'review', target = review) {
  for (const user of users) await sendReport(user, targetType, target).expect(200);
}

async function findCase(target = review) {
  const cases = await listModerationItems(staff, 'cases');
  return cases.find(({ targetId }) => targetId === target.id);
}

function sendDecision(moderationCase, action) {
  return staff.api.post(`/moderation/cases/${moderationCase.id}/decisions`).send({ action });
}

async function decideCase(action, target = review) {
  return (await sendDecision(await findCase(target), action).expect(200)).body;
}

describe('reporting', () => {
  it('keeps one open report per user and target', async () => {
    await sendReport(reporters[0], 'review', review, 'spam').expect(200);
    await sendReport(reporters[0], 'review', review, 'abuse').expect(200);

    expect((await findCase()).reasons).toEqual([{ reason: 'abuse', count: 1 }]);
  });

  it('refuses own content', async () => {
    const response = await sendReport(author, 'review', review).expect(403);

    expect(response.body.code).toBe('own_target_reported');
  });

  it('refuses a visitor', async () => {
    await sendReport({ api: visitor }, 'review', review).expect(401);
  });

  it.each(['article', 'profile', 'community'])(
    'refuses a review id with targetType=%s',
    async (targetType) => {
      await sendReport(reporters[0], targetType, review).expect(404);
    },
  );

  it('refuses a private list', async () => {
    await sendReport(reporters[0], 'list', await createList(author, { isPublic: false })).expect(
      404,
    );
  });

  it('refuses a comment whose parent is hidden', async () => {
    const comment = await createComment(reporters[1], review);
    await hideContent(review);

    await sendReport(reporters[0], 'comment', comment).expect(404);
  });
});

describe('auto-hide', () => {
  it('leaves content with four reports visible', async () => {
    await reportTarget(reporters.slice(1));

    await visitor.get(`/reviews/${review.id}`).expect(200);
  });

  it.each(['review', 'article', 'video', 'post', 'comment'])(
    'hides type=%s at five reports',
    async (type) => {
      const content =
        type === 'comment'
          ? await createComment(author, review)
          : await createContent(author, { type });

      await reportTarget(reporters, type, content);

      expect(await findCase(content)).toMatchObject({ isHidden: true, isAutoHidden: true });
    },
  );

  it('never hides a list', async () => {
    const list = await createList(author, { isPublic: true });

    await reportTarget(reporters, 'list', list);

    await visitor.get(`/lists/${list.id}`).expect(200);
  });

  it('never suspends a user', async () => {
    await reportTarget(reporters, 'profile', author);

    await visitor.get(`/users/${author.id}`).expect(200);
  });

  it('happens exactly once under concurrent reports', async () => {
    const users = [...reporters, ...(await createUsers(4))];

    await Promise.all(users.map((user) => sendReport(user, 'review', review)));

    const { id } = await findCase();
    const decisions = await listModerationItems(staff, 'decisions');
    expect(decisions.filter(({ caseId }) => caseId === id)).toMatchObject([{ action: 'autoHide' }]);
  });

  it('outlasts a new publication', async () => {
    await reportTarget(reporters);

    await publishReview(author, title, { body: 'An entirely different opinion.' });

    await visitor.get(`/reviews/${review.id}`).expect(404);
  });

  it('outlasts deleting the review and publishing it again', async () => {
    await reportTarget(reporters);
    await author.api.delete(`/reviews/${review.id}`).expect(204);

    const republishedReview = await publishReview(author, title);

    expect(await findCase(republishedReview)).toMatchObject({ isHidden: true });
  });

  it("ignores a suspended user's report", async () => {
    await reportTarget(reporters.slice(1));
    await sendSuspension(staff, reporters[1]).expect(200);

    await reportTarget([reporters[0]]);

    await visitor.get(`/reviews/${review.id}`).expect(200);
  });

  it('ignores dismissed reporters while the content is unchanged', async () => {
    await reportTarget(reporters);
    await decideCase('dismiss');

    await reportTarget(reporters);

    await visitor.get(`/reviews/${review.id}`).expect(200);
  });

  it('counts dismissed reporters once the content has changed', async () => {
    await reportTarget(reporters);
    await decideCase('dismiss');
    await publishReview(author, title, { body: 'An entirely different opinion.' });

    await reportTarget(reporters);

    await visitor.get(`/reviews/${review.id}`).expect(404);
  });
});

describe('the queue', () => {
  it.each(['cases', 'titles', 'suspensions', 'decisions'])(
    'refuses /moderation/%s to a member',
    async (path) => {
      await author.api.get(`/moderation/${path}`).expect(403);
    },
  );

  it('refuses an open session once the staff role is revoked', async () => {
    await updateUserRole(db, staff.email.toUpperCase(), 'member');

    await staff.api.get('/moderation/cases').expect(403);
  });

  it('shows hidden content whose author has blocked the moderator', async () => {
    await blockUser(author, staff);
    await reportTarget(reporters);

    expect(await findCase()).toMatchObject({
      body: REVIEW_CONTENT.body,
      author: { id: author.id },
    });
  });

  it("signs a hidden article's cover", async () => {
    const article = await publishArticle(author, { coverImageId: (await uploadImage(author)).id });
    await reportTarget(reporters, 'article', article);

    const { body } = await staff.api
      .get(`/moderation/cases/${(await findCase(article)).id}`)
      .expect(200);

    await visitor.get(article.coverUrl).expect(404);
    await visitor.get(body.imageUrl).expect(200);
  });

  it('pages from the oldest case', async () => {
    await reportTarget([reporters[0]]);
    await reportTarget([reporters[0]], 'profile', author);

    const { body: firstPage } = await staff.api.get('/moderation/cases?limit=1');
    const { body: secondPage } = await staff.api.get(
      `/moderation/cases?limit=100&cursor=${firstPage.nextCursor}`,
    );

    const targetIds = [...firstPage.items, ...secondPage.items].map(({ targetId }) => targetId);
    expect(targetIds.slice(-2)).toEqual([review.id, author.id]);
  });

  it('drops content that its author deletes', async () => {
    await reportTarget([reporters[0]]);

    await author.api.delete(`/reviews/${review.id}`);

    expect(await findCase()).toBeUndefined();
  });

  it('keeps auto-hidden content whose reporters are purged', async () => {
    await reportTarget(reporters);

    await db.query('DELETE FROM users WHERE id = ANY ($1)', [reporters.map(({ id }) => id)]);

    expect(await findCase()).toMatchObject({ isAutoHidden: true, reasons: [] });
  });
});

describe('decisions', () => {
  it('hides content from everyone but its author', async () => {
    await reportTarget([reporters[0]]);

    await decideCase('hide');

    await visitor.get(`/reviews/${review.id}`).expect(404);
    expect((await getReview(author.api, review)).isHidden).toBe(true);
  });

  it('accepts only one of two concurrent decisions', async () => {
    await reportTarget([reporters[0]]);
    const moderationCase = await findCase();

    const responses = await Promise.all(
      ['hide', 'dismiss'].map((action) => sendDecision(moderationCase, action)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['hide', 1],
    ['hide', 5],
    ['dismiss', 1],
    ['dismiss', 5],
  ])('restores the case on undoing action=%s with reportCount=%i', async (action, reportCount) => {
    await reportTarget(reporters.slice(0, reportCount));
    const expectedCase = await findCase();

    await sendUndo(staff, await decideCase(action)).expect(200);

    expect(await findCase()).toEqual(expectedCase);
  });

  it('counts a repeated report once after a dismissal is undone', async () => {
    await reportTarget([reporters[0]]);
    const dismissal = await decideCase('dismiss');
    await reportTarget([reporters[0]]);

    await sendUndo(staff, dismissal).expect(200);

    expect((await findCase()).reasons).toEqual([{ reason: 'spam', count: 1 }]);
  });

  it('refuses to undo a superseded decision', async () => {
    await reportTarget([reporters[0]]);
    const dismissal = await decideCase('dismiss');
    await reportTarget([reporters[1]]);
    await decideCase('hide');

    await sendUndo(staff, dismissal).expect(409);
  });

  it('logs who decided and who undid it', async () => {
    await reportTarget([reporters[0]]);
    const otherStaff = await createStaffUser();

    await sendUndo(otherStaff, await decideCase('hide')).expect(200);

    const [decision] = await listModerationItems(staff, 'decisions');
    expect(decision).toMatchObject({
      moderator: { id: staff.id },
      undoneBy: { id: otherStaff.id },
    });
  });

  it('keeps a decision without its purged author and moderator', async () => {
    await reportTarget([reporters[0]]);
    await decideCase('hide');

    await db.query('DELETE FROM users WHERE id IN ($1, $2)', [author.id, staff.id]);

    const [decision] = await listModerationItems(await createStaffUser(), 'decisions');
    expect(decision).toMatchObject({
      action: 'hide',
      moderator: null,
      author: null,
      excerpt: null,
      caseId: null,
    });
  });

  it('allows purging a moderator who undid a decision on their own content', async () => {
    const ownReview = await publishReview(staff, title);
    await reportTarget([author], 'review', ownReview);
    await sendUndo(staff, await decideCase('dismiss', ownReview)).expect(200);

    const { rowCount } = await db.query('DELETE FROM users WHERE id = $1', [staff.id]);

    expect(rowCount).toBe(1);
  });
});

describe('a hidden community', () => {
  let community;
  let member;
  let post;
  let decision;

  beforeEach(async () => {
    [member] = reporters;
    community = await createCommunity(author);
    await joinCommunity(member, community).expect(200);
    post = await createPost(author, community);
    await reportTarget([member], 'community', community);
    decision = await decideCase('hide', community);
  });

  it('opens only for its owner', async () => {
    await member.api.get(`/communities/${community.id}`).expect(404);
    expect((await author.api.get(`/communities/${community.id}`)).body.isHidden).toBe(true);
  });

  it('leaves the directory', async () => {
    const { body } = await visitor.get('/communities').expect(200);

    expect(body.items.map(({ id }) => id)).not.toContain(community.id);
  });

  it('hides its posts', async () => {
    await member.api.get(`/posts/${post.id}`).expect(404);
  });

  it("leaves the feed of a post's author", async () => {
    const { body } = await author.api.get('/me/community-posts').expect(200);

    expect(body.items).toEqual([]);
  });

  it('takes no posts from its members', async () => {
    await sendPost(member, community).expect(404);
  });

  it('returns with its posts on undo', async () => {
    await sendUndo(staff, decision).expect(200);

    await member.api.get(`/posts/${post.id}`).expect(200);
  });
});

describe('a hidden profile', () => {
  it('is suspended', async () => {
    await reportTarget([reporters[0]], 'profile', author);

    const decision = await decideCase('hide', author);

    expect(await listModerationItems(staff, 'suspensions')).toContainEqual(decision);
  });
});
