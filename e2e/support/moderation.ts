import type { Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { createUser } from './users';

type ReportTarget = Pick<Schemas['NewReport'], 'targetType' | 'targetId'>;

/** Has `reporterCount` new users report the target. */
export async function createReports(target: ReportTarget, reporterCount: number): Promise<void> {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createUser()));
  await Promise.all(
    reporters.map(({ api }) => api.POST('/reports', { body: { ...target, reason: 'spam' } })),
  );
}

/** Uses the first overflow menu on the screen. */
export async function pressReport(
  page: Page,
  text = { menu: 'More options', action: 'Report' },
): Promise<void> {
  await page.getByRole('button', { name: text.menu }).first().click();
  await page.getByRole('button', { name: text.action, exact: true }).click();
}
