import { beforeEach, describe, expect, it } from 'vitest';

import { createListLines, getLibrary, importFile, listImportItems } from '../support/imports.ts';
import { createList } from '../support/lists.ts';
import { createUser } from '../support/users.ts';

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('limits', () => {
  it('names each text that is shortened', async () => {
    const lines = createListLines([`1,Roma,2018,,${'n'.repeat(281)}`], {
      name: 'x'.repeat(81),
      description: 'd'.repeat(1001),
    });

    const notices = await listImportItems(user, await importFile(user, lines), 'notices');

    expect(notices.map(({ code }) => code)).toEqual([
      'note_shortened',
      'name_shortened',
      'description_shortened',
    ]);
  });

  it('names the item that exceeds a full list', async () => {
    const itemLines = Array.from(
      { length: 501 },
      (_, index) => `${index + 1},Film ${index + 1},2000,,`,
    );

    const result = await importFile(user, createListLines(itemLines));

    expect(await listImportItems(user, result, 'notices')).toMatchObject([
      { code: 'list_full', subject: 'Film 501' },
    ]);
    expect((await getLibrary(user))[2].items).toHaveLength(500);
  });

  it('names a list that exceeds the list limit and counts its rows as skipped', async () => {
    await Promise.all(Array.from({ length: 200 }, () => createList(user)));

    const result = await importFile(user, createListLines(['1,Coco,2017,,', '2,Roma,2018,,']));

    expect(await listImportItems(user, result, 'notices')).toMatchObject([
      { code: 'list_limit_reached', subject: 'Mexico' },
    ]);
    expect(result.summary).toMatchObject({ importedRowCount: 0, skippedRowCount: 2 });
  });
});
