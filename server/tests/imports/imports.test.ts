import { beforeEach, describe, expect, it } from 'vitest';

import { parseUpload } from '../../src/features/imports/parsing/parseUpload.ts';
import { hideContent } from '../support/contents.ts';
import {
  createArchive,
  createListLines,
  getLibrary,
  importArchive,
  importFile,
  listImportItems,
  uploadFile,
} from '../support/imports.ts';
import {
  getListItems,
  getWatchedItems,
  getWatchlistTitleIds,
  putList,
  rateTitle,
  unwatchTitle,
} from '../support/lists.ts';
import { publishReview } from '../support/reviews.ts';
import { db } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

const FILM_HEADER = 'Date,Name,Year,Letterboxd URI';
const REVIEW_HEADER = 'Date,Name,Year,Review,Watched Date';
const ROMA = '2020-01-10,Roma,2018,https://boxd.it/roma';
const COCO = '2020-01-11,Coco,2017,https://boxd.it/coco';
const RATINGS = [`${FILM_HEADER},Rating`, `${ROMA},4.5`];
const REVIEW_BODY = 'Every frame could hang in a gallery.';

const ARCHIVE = {
  'watched.csv': [FILM_HEADER, ROMA, COCO],
  'watchlist.csv': [FILM_HEADER, ROMA],
  'ratings.csv': RATINGS,
  'diary.csv': [
    'Name,Year,Watched Date',
    'Roma,2018,2021-06-01',
    'Roma,2018,2019-02-01',
    'Limite,1931,2022-03-04',
  ],
  'reviews.csv': [
    REVIEW_HEADER,
    `2020-01-10,Roma,2018,${REVIEW_BODY},`,
    `2020-01-11,Coco,2017,${REVIEW_BODY},`,
  ],
  'lists/mexico.csv': createListLines([
    '2,Roma,2018,https://boxd.it/roma,',
    '1,Coco,2017,https://boxd.it/coco,First',
  ]),
  'deleted/watched.csv': [FILM_HEADER, '2020-01-12,Cats,2019,https://boxd.it/cats'],
  'likes/reviews.csv': [REVIEW_HEADER, '2020-01-12,Cats,2019,Not mine,'],
};

const roma = await createTitle({ originalName: 'Roma', year: 2018 });
let user;

beforeEach(async () => {
  user = await createUser();
});

async function getDraftBody() {
  const response = await user.api.put(`/titles/${roma.id}/review`).send({}).expect(200);
  return response.body.body;
}

describe('a Letterboxd ZIP', () => {
  it('brings both system lists, ratings, the latest watch date and private lists', async () => {
    await importArchive(user, ARCHIVE);

    expect(await getLibrary(user)).toMatchObject([
      {
        items: [
          { name: 'Coco', score: null },
          { titleId: roma.id, score: 4.5, watchedOn: '2021-06-01' },
        ],
      },
      { items: [{ name: 'Roma' }] },
      {
        name: 'Mexico',
        description: 'Home',
        isPublic: false,
        items: [{ name: 'Coco', note: 'First' }, { name: 'Roma' }],
      },
    ]);
  });

  it('accounts for every row', async () => {
    const result = await importArchive(user, {
      ...ARCHIVE,
      'watchlist.csv': [FILM_HEADER, ROMA, ',,2020,'],
    });

    expect(result).toMatchObject({
      preview: { rowCount: 12 },
      summary: { importedRowCount: 10, pendingRowCount: 1, skippedRowCount: 1 },
    });
  });

  it('changes nothing when imported again', async () => {
    await importArchive(user, ARCHIVE);
    const expectedLibrary = await getLibrary(user);

    const result = await importArchive(user, ARCHIVE);

    expect(await getLibrary(user)).toEqual(expectedLibrary);
    expect(result.summary.noticeCount).toBe(0);
  });

  it('marks everything that it writes as imported', async () => {
    await importArchive(user, ARCHIVE);

    const { rows } = await db.query(
      `SELECT is_imported FROM ratings WHERE user_id = $1
        UNION SELECT is_imported FROM list_items JOIN lists ON id = list_id WHERE user_id = $1`,
      [user.id],
    );
    expect(rows).toEqual([{ is_imported: true }]);
  });

  it('adds a film that only the diary has once it is accepted', async () => {
    const result = await importArchive(user, ARCHIVE);
    const [{ position }] = await listImportItems(user, result, 'diary-entries');

    await user.api
      .post(`/imports/${result.id}/diary-entries/accept`)
      .send({ positions: [position] })
      .expect(200);

    expect((await getWatchedItems(user))[0]).toMatchObject({
      title: { name: 'Limite' },
      watchedOn: '2022-03-04',
    });
  });

  it('names an unreadable file and imports the others', async () => {
    const result = await importArchive(user, {
      'export/ratings.csv': RATINGS,
      'export/diary.csv': ['?'],
    });

    expect(await listImportItems(user, result, 'notices')).toMatchObject([
      { code: 'unreadable_file', fileName: 'export/diary.csv' },
    ]);
    expect(result.summary.importedRowCount).toBe(1);
  });

  it('is rejected above 100 MB unpacked', async () => {
    const archive = await createArchive({ 'watched.csv': ['x'.repeat(101 * 1024 * 1024)] });

    expect((await uploadFile(user, archive)).failure).toEqual({ code: 'archive_too_large' });
  });
});

describe('an edit on Platea', () => {
  it('keeps a newer rating and says so', async () => {
    await rateTitle(user, roma, 2);

    const result = await importFile(user, RATINGS);

    expect(await getWatchedItems(user)).toMatchObject([{ score: 2 }]);
    expect(await listImportItems(user, result, 'notices')).toMatchObject([
      { code: 'rating_kept', subject: 'Roma' },
    ]);
  });

  it('loses an older rating', async () => {
    await rateTitle(user, roma, 2);
    await db.query(`UPDATE ratings SET edited_at = '2019-01-01' WHERE user_id = $1`, [user.id]);

    await importFile(user, RATINGS);

    expect(await getWatchedItems(user)).toMatchObject([{ score: 4.5 }]);
  });

  it('keeps a later removal', async () => {
    await unwatchTitle(user, roma);

    await importFile(user, RATINGS);

    expect(await getWatchedItems(user)).toEqual([]);
  });

  it('keeps a draft', async () => {
    await user.api.put(`/titles/${roma.id}/review`).send({ body: 'Mine' }).expect(200);

    await importArchive(user, ARCHIVE);

    expect(await getDraftBody()).toBe('Mine');
  });
});

describe('reviews', () => {
  it('joins those of one title by date, however long', async () => {
    const longBody = 'x'.repeat(6000);

    await importFile(user, [
      REVIEW_HEADER,
      `,Roma,2018,${longBody},2021-06-01`,
      ',Roma,2018,First,2019-02-01',
    ]);

    expect(await getDraftBody()).toBe(`2019-02-01\nFirst\n\n2021-06-01\n${longBody}`);
  });

  it('publishes only the rated ones, under their original date', async () => {
    const result = await importArchive(user, ARCHIVE);

    await user.api.post(`/imports/${result.id}/reviews/publish`).expect(200);

    const { body } = await user.api.get(`/reviews?userId=${user.id}`).expect(200);
    expect(body.items).toMatchObject([
      {
        titleId: roma.id,
        ratingScore: 4.5,
        excerpt: REVIEW_BODY,
        publishedAt: '2020-01-10T12:00:00Z',
      },
    ]);
  });

  it('does not publish over a hidden review that was deleted', async () => {
    const review = await publishReview(user, roma);
    await hideContent(review);
    await user.api.delete(`/reviews/${review.id}`).expect(204);
    await user.api.put(`/titles/${roma.id}/review`).send({ body: REVIEW_BODY }).expect(200);

    const result = await importArchive(user, ARCHIVE);

    expect(result.summary.publishableReviewCount).toBe(0);
  });

  it('leaves the watchlist alone when publishing', async () => {
    const result = await importArchive(user, ARCHIVE);

    await user.api.post(`/imports/${result.id}/reviews/publish`).expect(200);

    expect(await getWatchlistTitleIds(user)).toEqual([roma.id]);
  });
});

it("writes nothing to another user's list that has the imported list's id", async () => {
  const bytes = Buffer.from(createListLines(['1,Roma,2018,,Private note']).join('\n'));
  const owner = { userId: user.id, listIds: [] };
  const [{ listId }] = (await parseUpload({ path: 'export.csv', bytes }, {}, owner)).lists;
  const otherUser = await createUser();
  await putList(otherUser, { isPublic: true }, listId).expect(200);

  const result = await importFile(user, bytes);

  expect(await getListItems(otherUser, listId)).toEqual([]);
  expect(result).toMatchObject({ status: 'completed', summary: { skippedRowCount: 1 } });
});
