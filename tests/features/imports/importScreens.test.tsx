import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import DiaryEntriesRoute from '@/app/import/[id]/diary';
import ImportRoute from '@/app/import/[id]/index';
import AmbiguousEntriesRoute from '@/app/import/[id]/matches';
import NoticesRoute from '@/app/import/[id]/notices';
import ImportStartRoute from '@/app/import/index';
import { ImportScreen } from '@/features/imports/ImportScreen';
import { ImportStartScreen } from '@/features/imports/ImportStartScreen';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { createUserWithLists } from '@/tests/features/lists/factories';
import { getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const COMPLETED_IMPORT: Schemas['ImportDetail'] = {
  id: 'import-1',
  fileName: 'reviews.csv',
  status: 'completed',
  failure: null,
  createdAt: '2026-01-01T00:00:00Z',
  sampleTitles: [],
  preview: {
    rowCount: 2,
    episodeCount: 0,
    titleCount: 2,
    newTitleCount: 0,
    ambiguousTitleCount: 0,
    watchedCount: 2,
    ratingCount: 2,
    watchlistCount: 0,
    listCount: 0,
    reviewCount: 2,
    targetList: null,
    sampleTitleIds: [],
  },
  summary: {
    processedTitleCount: 2,
    importedRowCount: 2,
    pendingRowCount: 0,
    skippedRowCount: 0,
    noticeCount: 0,
    ambiguousTitleCount: 0,
    diaryTitleCount: 0,
    publishableReviewCount: 2,
  },
};

function renderImport(overrides: Partial<Schemas['ImportDetail']> = {}) {
  mockApiRoute('GET /imports/{id}', { ...COMPLETED_IMPORT, ...overrides });
  return renderScreen(<ImportScreen importId={COMPLETED_IMPORT.id} />, {
    user: createUserWithLists({}),
  });
}

it('names the size limit for a file that exceeds it', async () => {
  const size = LIMITS.importFile.maxBytes + 1;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///export.zip', name: 'export.zip', size, lastModified: 0 }],
  });
  await renderScreen(<ImportStartScreen />, { user: createUserWithLists({}) });

  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText(/That file is over 20 MB/)).toBeOnTheScreen();
});

it('sends the date order that the user states', async () => {
  const failure = { code: 'ambiguous_dates', lineNumber: 2, value: '03/04/2021' } as const;
  await renderImport({ status: 'failed', preview: null, failure });

  fireEvent.press(await screen.findByRole('button', { name: 'Month first (12/31)' }));
  await advanceTime(0);

  expect(getApiRequests('PATCH /imports/{id}')).toMatchObject([
    { body: { dateOrder: 'month-first' } },
  ]);
});

it('warns about spoilers before it publishes reviews', async () => {
  await renderImport();

  fireEvent.press(await screen.findByText('Publish 2 reviews'));

  expect(await screen.findByText(/doesn’t export spoiler warnings/)).toBeOnTheScreen();
  expect(getApiRequests('POST /imports/{id}/reviews/publish')).toEqual([]);
});

it.each([
  ['/import', ImportStartRoute],
  ['/import/[id]', ImportRoute],
  ['/import/[id]/diary', DiaryEntriesRoute],
  ['/import/[id]/matches', AmbiguousEntriesRoute],
  ['/import/[id]/notices', NoticesRoute],
])('invites a visitor of %s to sign in', async (_path, Route) => {
  await renderScreen(<Route />);

  expect(screen.getByText(/Sign in to bring your ratings/)).toBeOnTheScreen();
});
