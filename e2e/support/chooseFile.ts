import type { FileChooser, Locator, Page } from '@playwright/test';

/** Presses `button` and answers the file chooser that it opens with `file`. */
export async function chooseFile(
  page: Page,
  button: Locator,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}
