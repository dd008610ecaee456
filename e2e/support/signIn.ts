import { expect, type Page } from '@playwright/test';

import { auth as englishText } from '@/locales/en-US';
import type { Translation } from '@/locales/Translation';

import { readSignInCode } from './users';

/** Goes from the welcome screen or the sign-in prompt through the email and code screens. */
export async function signInWithEmail(
  page: Page,
  email: string,
  text: Translation<typeof englishText> = englishText,
): Promise<void> {
  await page.getByRole('button', { name: text.continueWithEmail }).click();
  await page.getByRole('textbox', { name: text.email.label }).fill(email);
  await page.getByRole('button', { name: text.email.submit }).click();
  const codeField = page.getByRole('textbox', { name: text.code.label });
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(email));
}
