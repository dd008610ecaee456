import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/showToast';
import { ContentMenu, type ContentAction } from '@/features/contents/ContentMenu';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteVideo } from './actions';
import type { Video } from './queries';

export function VideoMenu({ video }: { video: Video }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useCurrentUser()?.id === video.userId;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOnlineMutation({
    mutationFn: deleteVideo,
    onSuccess: () => {
      showToast({ message: t('videos.deletion.done') });
      if (navigation.isFocused()) navigateBack();
    },
  });
  const deleteAction: ContentAction = {
    icon: 'trash-outline',
    label: t('videos.deletion.action'),
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <ContentMenu content={video} type="video" actions={isOwner ? [deleteAction] : []} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('videos.deletion.title')}
          message={t('videos.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate(video.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
