import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Video } from './queries';
import { findRecentUpload } from './recentUploads';
import type { Clip, Upload } from './uploadVideo';
import { useClipPicker } from './useClipPicker';

type UploadActionsProps = { video: Video; onUpload: (upload: Upload) => void };

/** Resumes an unfinished video, posts a failed one again, or replaces the file of either. */
export function UploadActions({ video, onUpload }: UploadActionsProps) {
  const { t } = useTranslation();
  const { fileAccess } = useDeviceAdapters();
  const [isFileMissing, setIsFileMissing] = useState(false);
  const hasFailed = video.status === 'failed';

  function restartUpload(clip: Clip) {
    onUpload({ videoId: video.id, uploadId: randomUUID(), clip });
  }
  const picker = useClipPicker(restartUpload);

  async function uploadOriginalFile() {
    const upload = await findRecentUpload(video.id);
    if (!upload || (await fileAccess.getSizeBytes(upload.clip.uri)) !== upload.clip.sizeBytes) {
      setIsFileMissing(true);
    } else if (hasFailed) {
      restartUpload(upload.clip);
    } else {
      onUpload(upload);
    }
  }

  return (
    <>
      {(picker.errorMessage !== null || isFileMissing) && (
        <Notice
          tone="danger"
          message={picker.errorMessage ?? t('videos.errors.video_file_unavailable')}
        />
      )}
      {!isFileMissing && (
        <Button
          label={t(hasFailed ? 'common.retry' : 'videos.resume')}
          icon="refresh"
          onPress={() => void uploadOriginalFile()}
        />
      )}
      <Button
        label={t(isFileMissing ? 'videos.clip.pick' : 'videos.replace')}
        variant={isFileMissing ? 'primary' : 'secondary'}
        isLoading={picker.isLoading}
        onPress={picker.pickClip}
      />
    </>
  );
}
