import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseStoredJson } from '@/lib/offline/storage';

import type { Upload } from './uploadVideo';

const STORAGE_KEY = 'platea:video-uploads:v1';
const MAX_UPLOAD_COUNT = 20;

async function readRecentUploads(): Promise<Upload[]> {
  return parseStoredJson<Upload[]>(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];
}

/** Records which file belongs to the video, so that Resume and Retry work after a restart. */
export async function saveRecentUpload({ videoId, uploadId, clip }: Upload): Promise<void> {
  const otherUploads = (await readRecentUploads()).filter((upload) => upload.videoId !== videoId);
  const uploads = [{ videoId, uploadId, clip }, ...otherUploads].slice(0, MAX_UPLOAD_COUNT);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(uploads));
}

export async function findRecentUpload(videoId: string): Promise<Upload | undefined> {
  return (await readRecentUploads()).find((upload) => upload.videoId === videoId);
}
