import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { chooseFile } from './chooseFile';
import { REPOSITORY_DIRECTORY } from './servers';
import { readBody, type TestUser } from './users';

const IMAGE_PATH = path.join(REPOSITORY_DIRECTORY, 'assets/poster-wall.webp');

/** Long enough to publish by itself. */
export const OPENING_TEXT =
  'Before the first image we already hear the water. The film remembers a house by its sounds, one room at a time.';
export const OPENING_HTML = `<p>${OPENING_TEXT}</p>`;

/** Returns the id of the new draft. */
export async function createDraft(
  user: TestUser,
  fields: Schemas['ArticleDraftChanges'] = {},
): Promise<string> {
  const id = randomUUID();
  const body = { title: 'The sound of a house', bodyHtml: OPENING_HTML, ...fields };
  await user.api.PUT('/articles/{id}', { params: { path: { id } }, body });
  return id;
}

export function fetchDraft(user: TestUser, id: string): Promise<Schemas['ArticleDraft']> {
  return readBody(user.api.GET('/articles/{id}/draft', { params: { path: { id } } }));
}

export async function publishDraft(user: TestUser, id: string): Promise<void> {
  const { title, bodyHtml, tag } = await fetchDraft(user, id);
  await user.api.POST('/articles/{id}/publish', {
    params: { path: { id } },
    body: { title, bodyHtml, tag },
  });
}

export async function expectStoredBody(
  user: TestUser,
  id: string,
  expectedHtml: string,
): Promise<void> {
  await expect
    .poll(async () => (await fetchDraft(user, id)).bodyHtml, { intervals: [200] })
    .toBe(expectedHtml);
}

export function getTitleField(page: Page): Locator {
  return page.getByTestId('article-editor').contentFrame().locator('#title');
}

export function getBodyField(page: Page): Locator {
  return page.getByTestId('article-editor').contentFrame().locator('#content');
}

export async function focusBodyEnd(page: Page): Promise<void> {
  await getBodyField(page).waitFor();
  await getBodyField(page).press('ControlOrMeta+a');
  await page.keyboard.press('ArrowRight');
}

/** Opens a new draft with the caret at the end of its body, and returns its id. */
export async function openDraft(
  page: Page,
  user: TestUser,
  fields?: Schemas['ArticleDraftChanges'],
): Promise<string> {
  const id = await createDraft(user, fields);
  await page.goto(`/write/${id}`);
  await focusBodyEnd(page);
  return id;
}

export function getTool(page: Page, label: string): Locator {
  return page.getByRole('toolbar').getByLabel(label, { exact: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function pickImage(page: Page, button: Locator): Promise<void> {
  await chooseFile(page, button, IMAGE_PATH);
}

export async function pasteIntoBody(
  page: Page,
  dataByMimeType: Record<string, string>,
): Promise<void> {
  await getBodyField(page).evaluate((field, entries) => {
    const clipboardData = new DataTransfer();
    for (const [mimeType, data] of entries) clipboardData.setData(mimeType, data);
    field.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, Object.entries(dataByMimeType));
}
