import type { Page } from '@playwright/test';

/** Types `name` in the city field and selects the first suggestion with the return key. */
export async function enterCity(page: Page, fieldLabel: string, name: string): Promise<void> {
  const cityField = page.getByRole('searchbox', { name: fieldLabel });
  await cityField.fill(name);
  await cityField.press('Enter');
}
