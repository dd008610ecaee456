import { useEffect, useState } from 'react';

import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { isConnectionError, isTransientError } from '@/lib/api/ApiError';
import { queryClient } from '@/lib/api/queryClient';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { playSuccessHaptic } from '@/lib/device/haptics';

import { refetchVideoLists, videoKeys } from './queries';
import { saveRecentUpload } from './recentUploads';
import { uploadVideo, type Upload } from './uploadVideo';

const RETRY_DELAY_MS = 2000;
const MAX_SERVER_ERROR_RETRIES = 3;

interface UploadAttempt {
  upload: Upload;
  controller: AbortController;
}

function shouldResumeUpload(failureCount: number, error: Error): boolean {
  return (
    isConnectionError(error) || (isTransientError(error) && failureCount < MAX_SERVER_ERROR_RETRIES)
  );
}

function ignoreError(): void {
  // Replaces the default toast, because `UploadProgress` shows the error.
}

/** Uploads a clip while the component is mounted, and resumes by itself after a lost connection. */
export function useVideoUpload() {
  const { fileAccess } = useDeviceAdapters();
  const [sentBytes, setSentBytes] = useState(0);
  const [isConnected, setIsConnected] = useState(true);

  function handleProgress(byteCount: number): void {
    setSentBytes(byteCount);
    setIsConnected(true);
  }

  const mutation = useOnlineMutation({
    mutationFn: async ({ upload, controller: { signal } }: UploadAttempt) => {
      // A retry that was scheduled before the cancellation still runs.
      if (signal.aborted) throw new Error(`uploadId=${upload.uploadId} is canceled`);
      try {
        await saveRecentUpload(upload);
        await uploadVideo(upload, { fileAccess, signal, onProgress: handleProgress });
      } catch (error) {
        if (isConnectionError(error)) setIsConnected(false);
        throw error;
      }
    },
    retry: shouldResumeUpload,
    retryDelay: RETRY_DELAY_MS,
    onSuccess: playSuccessHaptic,
    onError: ignoreError,
    onSettled: (_data, _error, { upload }) => {
      void refetchVideoLists();
      return queryClient.invalidateQueries({ queryKey: videoKeys.detail(upload.videoId) });
    },
  });
  const { upload, controller } = mutation.variables ?? {};

  useEffect(() => () => controller?.abort(), [controller]);

  function startUpload(nextUpload: Upload): void {
    if (nextUpload.uploadId !== upload?.uploadId) handleProgress(0);
    mutation.mutate({ upload: nextUpload, controller: new AbortController() });
  }

  return {
    /** The upload that is running or has stopped with `error`. */
    activeUpload: mutation.isSuccess ? undefined : upload,
    completedUpload: mutation.isSuccess ? upload : undefined,
    error: mutation.error,
    sentBytes,
    isConnected,
    startUpload,
    /** Aborts the request in flight. The server keeps the bytes that it has received. */
    stopUpload: mutation.reset,
  };
}

export type VideoUploader = ReturnType<typeof useVideoUpload>;
