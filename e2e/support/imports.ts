import type { Page } from '@playwright/test';

import { chooseFile } from './chooseFile';

export interface PickedFile {
  name: string;
  buffer: Buffer;
}

export function createCsvFile(name: string, lines: string[]): PickedFile {
  return { name, buffer: Buffer.from(lines.join('\n')) };
}

/** Presses the button named `buttonName` and answers the document picker with `file`. */
export async function pickFile(page: Page, buttonName: string, file: PickedFile): Promise<void> {
  const button = page.getByRole('button', { name: buttonName });
  await chooseFile(page, button, { ...file, mimeType: 'application/octet-stream' });
}
