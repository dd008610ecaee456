import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { addListItem, readListItems } from './lists';
import { findTitle } from './titles';
import type { TestUser } from './users';

const DRAG_STEP_COUNT = 30;

/** Creates a ranked Top 10 of the titles named `titleNames`, and returns its id. */
export async function createList(
  user: TestUser,
  titleNames: string[],
  fields: Schemas['ListChanges'] = {},
): Promise<string> {
  const id = randomUUID();
  await user.api.PUT('/lists/{id}', {
    params: { path: { id } },
    body: { name: 'Favorites', template: 'ranked', targetCount: 10, ...fields },
  });
  for (const name of titleNames) await addListItem(user, id, (await findTitle(name)).id);
  return id;
}

export async function readTitleNames(user: TestUser, listId: string): Promise<string[]> {
  return (await readListItems(user, listId)).map((item) => item.title.name);
}

/** Presses the drag handle of row `fromIndex` and holds it over row `toIndex`. */
export async function holdRowOver(page: Page, fromIndex: number, toIndex: number): Promise<void> {
  const rows = page.getByTestId('list-item');
  const handle = rows.nth(fromIndex).getByRole('button').last();
  await handle.hover();
  const handleBox = await handle.boundingBox();
  const targetBox = await rows.nth(toIndex).boundingBox();
  if (!handleBox || !targetBox)
    throw new Error(`No row at fromIndex=${fromIndex} or toIndex=${toIndex}`);

  await page.mouse.down();
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y + targetBox.height / 2, {
    steps: DRAG_STEP_COUNT,
  });
}

export async function dragRow(page: Page, fromIndex: number, toIndex: number): Promise<void> {
  await holdRowOver(page, fromIndex, toIndex);
  await page.mouse.up();
}

export async function expectRanking(page: Page, titleNames: string[]): Promise<void> {
  await expect(page.getByTestId('list-item')).toHaveText(
    titleNames.map((name, index) => new RegExp(`^${index + 1}${name}`)),
  );
}
