import type { Locator, Page } from '@playwright/test';

import { LIMITS } from '@/lib/api/generated/limits';

import { readBody, type TestUser } from './users';

export async function addListItem(user: TestUser, id: string, titleId: string): Promise<void> {
  await user.api.PUT('/lists/{id}/items/{titleId}', {
    params: { path: { id, titleId } },
    body: {},
  });
}

export async function rateTitle(user: TestUser, titleId: string, score: number): Promise<void> {
  await user.api.PUT('/ratings/{titleId}', { params: { path: { titleId } }, body: { score } });
}

export async function readListItems(user: TestUser, id: string) {
  const page = await readBody(user.api.GET('/lists/{id}/items', { params: { path: { id } } }));
  return page.items;
}

/** Taps the middle of the half star that gives `score`. */
export async function tapScore(container: Page | Locator, score: number): Promise<void> {
  const stars = container.getByRole('slider');
  const { width, height } = await stars.evaluate((element) => ({
    width: element.clientWidth,
    height: element.clientHeight,
  }));
  const x = (width * (score - LIMITS.score.step / 2)) / LIMITS.score.max;
  await stars.click({ position: { x, y: height / 2 } });
}
