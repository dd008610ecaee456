import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { UserAvatar } from '@/components/UserAvatar';
import { ImageCropper } from '@/features/images/ImageCropper';
import { UploadStatus } from '@/features/images/UploadStatus';
import type { ImageUpload } from '@/features/images/useImageUpload';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { AVATAR_SIZE } from './ProfileHeader';

type AvatarFieldProps = { user: Schemas['UserSummary']; upload: ImageUpload; onRemove: () => void };

export function AvatarField({ user, upload, onRemove }: AvatarFieldProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-4">
        <UserAvatar
          user={{ ...user, avatarUrl: upload.localUri ?? user.avatarUrl }}
          size={AVATAR_SIZE}
        />
        {upload.status === 'idle' && (
          <View className="flex-1 flex-row items-center gap-1">
            <Button
              size="small"
              variant="secondary"
              icon="camera-outline"
              label={t(user.avatarUrl ? 'images.change' : 'images.add')}
              onPress={upload.pickAndUpload}
              className="shrink"
            />
            {user.avatarUrl && (
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('images.remove')}
                onPress={onRemove}
              />
            )}
          </View>
        )}
      </View>
      <UploadStatus upload={upload} />
      {upload.cropperProps && <ImageCropper {...upload.cropperProps} />}
    </View>
  );
}
