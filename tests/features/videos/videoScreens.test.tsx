import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { NewVideoScreen } from '@/features/videos/NewVideoScreen';
import { saveRecentUpload } from '@/features/videos/recentUploads';
import { VideoScreen } from '@/features/videos/VideoScreen';
import { LIMITS } from '@/lib/api/generated/limits';
import { createCurrentUser } from '@/tests/support/factories';
import { createFakeAdapters } from '@/tests/support/fakeAdapters';
import {
  createErrorResponse,
  getApiRequests,
  mockApiRoute,
  throwNetworkError,
} from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

jest.mock('@/components/VideoPlayer', () => ({ VideoPlayer: () => null }));

const CLIP = { uri: 'file:///clip.mov', sizeBytes: 1000, durationSec: 10 };
const user = createCurrentUser();
const UNFINISHED_VIDEO = {
  id: 'video-1',
  userId: user.id,
  author: user,
  status: 'uploading',
  caption: '',
  titles: [],
  createdAt: '2026-07-20T12:00:00Z',
};

function createAdapters(sizeBytes: number) {
  const { fileAccess, videoPicker } = createFakeAdapters();
  return {
    fileAccess: {
      ...fileAccess,
      getSizeBytes: async () => sizeBytes,
      readBytes: jest.fn(fileAccess.readBytes),
    },
    videoPicker: { ...videoPicker, pickVideo: async () => ({ uri: CLIP.uri, durationMs: null }) },
  };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(100);
}

async function renderPickedClip(sizeBytes = CLIP.sizeBytes) {
  await renderScreen(<NewVideoScreen />, { user, adapters: createAdapters(sizeBytes) });
  await pressButton('Choose from gallery');
}

async function renderUnfinishedVideo(localSizeBytes: number) {
  const adapters = createAdapters(localSizeBytes);
  mockApiRoute('GET /videos/{id}', UNFINISHED_VIDEO);
  await saveRecentUpload({ videoId: UNFINISHED_VIDEO.id, uploadId: 'upload-1', clip: CLIP });
  await renderScreen(<VideoScreen videoId={UNFINISHED_VIDEO.id} />, { user, adapters });
  return adapters;
}

async function startInterruptedUpload() {
  mockApiRoute('POST /videos', throwNetworkError);
  await renderPickedClip();
  await pressButton('Upload video');
}

describe('NewVideoScreen', () => {
  it('rejects a file that is one byte too large with its size', async () => {
    await renderPickedClip(LIMITS.video.maxBytes + 1);

    expect(screen.getByText(/This video is 200\.1 MB\. The limit is 200 MB/)).toBeVisible();
  });

  it('offers the system settings when the camera is denied', async () => {
    await renderScreen(<NewVideoScreen />, { user });

    await pressButton('Record');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('starts no upload while offline', async () => {
    await renderPickedClip();
    await setIsOnline(false);

    await pressButton('Upload video');

    expect(getApiRequests('POST /videos')).toEqual([]);
  });

  it('offers Retry when the server keeps failing', async () => {
    mockApiRoute('POST /videos', createErrorResponse(500, 'internal_error'));
    await renderPickedClip();

    await pressButton('Upload video');
    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('sends no further chunk after Cancel', async () => {
    await startInterruptedUpload();

    await pressButton('Cancel upload');
    await advanceTime(10_000);

    expect(getApiRequests('POST /videos')).toHaveLength(1);
  });

  it('deletes the unfinished video on Cancel', async () => {
    await startInterruptedUpload();

    await pressButton('Cancel upload');

    expect(getApiRequests('DELETE /videos/{id}')).toHaveLength(1);
  });

  it('deletes the unfinished video when the screen closes', async () => {
    await startInterruptedUpload();

    screen.unmount();
    await advanceTime(100);

    expect(getApiRequests('DELETE /videos/{id}')).toHaveLength(1);
  });
});

describe('VideoScreen', () => {
  it("resumes an unfinished upload from the server's offset", async () => {
    const replyToChunk = jest
      .fn()
      .mockReturnValueOnce({ status: 'uploading', receivedBytes: 600 })
      .mockReturnValue({ status: 'processing', receivedBytes: CLIP.sizeBytes });
    mockApiRoute('POST /videos', replyToChunk);
    const { fileAccess } = await renderUnfinishedVideo(CLIP.sizeBytes);

    await pressButton('Resume upload');

    expect(fileAccess.readBytes.mock.calls).toEqual([[CLIP.uri, { offset: 600, length: 400 }]]);
  });

  it('asks for the file again when it is no longer on the phone', async () => {
    await renderUnfinishedVideo(0);

    await pressButton('Resume upload');

    expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeVisible();
  });
});
