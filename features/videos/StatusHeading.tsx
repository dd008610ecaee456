import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import type { Video } from './queries';

const STATUS_ICONS = {
  uploading: <Icon name="cloud-upload-outline" size={28} color="accent" />,
  processing: <ActivityIndicator aria-hidden color={COLORS.accent} />,
  failed: <Icon name="alert-circle-outline" size={28} color="danger" />,
};

/** Names the status of a video that has no media yet. Renders nothing for any other. */
export function StatusHeading({ status }: Pick<Video, 'status'>) {
  const { t } = useTranslation();

  if (status === 'ready' || status === 'hidden') return null;
  return (
    <View className="items-center gap-2.5">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-control">
        {STATUS_ICONS[status]}
      </View>
      <Text variant="section" className="text-center">
        {t(`videos.statuses.${status}`)}
      </Text>
    </View>
  );
}
