import { act, fireEvent, screen } from '@testing-library/react-native';

import { ExportScreen } from '@/features/exports/ExportScreen';
import { useExportCleanup } from '@/features/exports/useExportCleanup';
import { endSession } from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { createErrorResponse, mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const user = createCurrentUser();

function ExportCleanup() {
  useExportCleanup();
  return null;
}

async function pressDownload() {
  fireEvent.press(screen.getByRole('button', { name: 'Download my data' }));
  await advanceTime(0);
}

beforeEach(() => mockApiRoute('GET /me', user));

it('offers the downloaded archive to the share sheet', async () => {
  const { adapters } = await renderScreen(<ExportScreen />, { user });

  await pressDownload();

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/platea-.*\.zip$/),
    mimeType: 'application/zip',
  });
});

it('prompts for sign-in when the token has expired', async () => {
  await renderScreen(<ExportScreen />, { user });
  mockApiRoute('GET /me', createErrorResponse(401, 'unauthenticated'));

  await pressDownload();

  expect(screen).toHavePathname('/sheets/sign-in');
});

it('deletes downloaded archives at sign-out', async () => {
  const { adapters } = await renderScreen(<ExportCleanup />, { user });

  await act(endSession);

  expect(adapters.fileAccess.deleteDownloads).toHaveBeenCalledTimes(1);
});
