import { randomUUID } from 'expo-crypto';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LinkedTitlesField } from '@/features/article-editor/publish/LinkedTitlesField';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';

import { deleteVideo } from './actions';
import { ClipPicker } from './ClipPicker';
import { ClipPreview } from './ClipPreview';
import { LinkedTitleNames } from './LinkedTitleNames';
import type { Video } from './queries';
import { UploadProgress } from './UploadProgress';
import type { Clip } from './uploadVideo';
import { useVideoUpload } from './useVideoUpload';

const { maxLength } = LIMITS.videoCaption;

function ignoreDeletionError(): void {
  // The server removes an unfinished upload by itself after 24 hours.
}

export function VideoComposer() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [clip, setClip] = useState<Clip | null>(null);
  const [caption, setCaption] = useState('');
  const [titles, setTitles] = useState<Video['titles']>([]);
  const uploader = useVideoUpload();
  const { activeUpload, completedUpload } = uploader;
  const isUploading = activeUpload !== undefined;
  const isCaptionTooLong = countCharacters(caption) > maxLength;
  const hasInput = clip !== null || caption !== '' || titles.length > 0;

  function submitVideo() {
    if (!clip) return;
    Keyboard.dismiss();
    const details = { caption, titleIds: titles.map(({ id }) => id) };
    uploader.startUpload({ videoId: randomUUID(), uploadId: randomUUID(), clip, details });
  }

  function cancelUpload() {
    uploader.stopUpload();
    if (activeUpload) deleteVideo(activeUpload.videoId).catch(ignoreDeletionError);
  }

  const handleUnmount = useEffectEvent(cancelUpload);
  useEffect(() => () => handleUnmount(), []);

  // Runs after the render that disables the guard, which would otherwise prevent this navigation.
  useEffect(() => {
    if (completedUpload && isFocused) router.replace(`/videos/${completedUpload.videoId}`);
  }, [completedUpload, isFocused]);

  return (
    <FormLayout
      header={<ScreenHeader title={t('videos.composer.heading')} backIcon="close" />}
      footer={
        isUploading ? (
          <UploadProgress uploader={uploader} onCancel={cancelUpload} />
        ) : (
          <Button
            label={t('videos.composer.submit')}
            isLoading={completedUpload !== undefined}
            disabled={!clip || isCaptionTooLong}
            onPress={submitVideo}
          />
        )
      }
    >
      {clip ? (
        <ClipPreview clip={clip} onRemove={isUploading ? undefined : () => setClip(null)} />
      ) : (
        <ClipPicker onPicked={setClip} />
      )}
      <FormField
        label={t('videos.composer.caption')}
        placeholder={t('videos.composer.captionPlaceholder')}
        error={isCaptionTooLong ? t('videos.composer.captionTooLong', { maxLength }) : null}
        maxCharacterCount={maxLength}
        value={caption}
        onChangeText={setCaption}
        readOnly={isUploading}
        multiline
      />
      {isUploading ? (
        <LinkedTitleNames titles={titles} />
      ) : (
        <LinkedTitlesField titles={titles} onChange={setTitles} />
      )}
      <DiscardChangesGuard hasChanges={hasInput && !completedUpload} />
    </FormLayout>
  );
}
