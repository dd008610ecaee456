import { beforeEach, describe, expect, it } from 'vitest';

import { createEditHeaders, getWatchedItems } from '../support/lists.ts';
import { getReview, publishReview, REVIEW_CONTENT } from '../support/reviews.ts';
import { visitor } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

let author;
let title;

beforeEach(async () => {
  author = await createUser();
  title = await createTitle();
});

function saveDraft(changes, headers = {}) {
  return author.api.put(`/titles/${title.id}/review`).set(headers).send(changes).expect(200);
}

function discardDraft() {
  return author.api.delete(`/titles/${title.id}/review/draft`).expect(200);
}

async function getDrafts(user = author) {
  const response = await user.api.get('/me/review-drafts').expect(200);
  return response.body.items;
}

describe('a review draft', () => {
  it('may lack stars and exceed the length limit', async () => {
    const body = 'a'.repeat(6000);

    await saveDraft({ body });

    expect(await getDrafts()).toMatchObject([{ titleId: title.id, ratingScore: null, body }]);
  });

  it('is not listed for another user', async () => {
    await saveDraft(REVIEW_CONTENT);

    expect(await getDrafts(await createUser())).toEqual([]);
  });

  it('does not rate the title', async () => {
    await saveDraft({ ratingScore: 5 });

    expect(await getWatchedItems(author)).toEqual([]);
  });

  it('leaves the published review unchanged', async () => {
    const review = await publishReview(author, title);

    await saveDraft({ ratingScore: 1, body: 'Second thoughts', spoiler: true });

    expect(await getReview(visitor, review)).toMatchObject(REVIEW_CONTENT);
  });

  it('keeps the latest edit of each field', async () => {
    await saveDraft({ body: 'Newer text' });

    const response = await saveDraft(
      { body: 'Older text', ratingScore: 3 },
      createEditHeaders({ ageMinutes: 5 }),
    );

    expect(response.body).toMatchObject({ body: 'Newer text', ratingScore: 3 });
  });

  it('is cleared when its review is deleted', async () => {
    const review = await publishReview(author, title);
    await saveDraft({ body: 'Second thoughts' });

    await author.api.delete(`/reviews/${review.id}`).expect(204);

    expect(await getDrafts()).toEqual([]);
  });
});

describe.each([
  ['publishing', () => publishReview(author, title)],
  ['discarding', discardDraft],
])('%s a review draft', (_action, clearDraft) => {
  beforeEach(async () => {
    await saveDraft(REVIEW_CONTENT);
    await clearDraft();
  });

  it('clears it', async () => {
    expect(await getDrafts()).toEqual([]);
  });

  it('wins over a save that was queued earlier', async () => {
    await saveDraft(REVIEW_CONTENT, createEditHeaders({ ageMinutes: 5 }));

    expect(await getDrafts()).toEqual([]);
  });

  it('allows a new draft without the old fields', async () => {
    await saveDraft({ body: 'A fresh start' });

    expect(await getDrafts()).toMatchObject([{ body: 'A fresh start', ratingScore: null }]);
  });
});
