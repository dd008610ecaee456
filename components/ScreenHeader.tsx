import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n/useTranslation';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const BACK_ICONS = { back: 'chevron-back', close: 'close' } as const;

type ScreenHeaderProps = {
  title?: string;
  /** Custom content between the buttons, such as a save status or a progress bar. */
  center?: ReactNode;
  actions?: ReactNode;
  backIcon?: keyof typeof BACK_ICONS;
  onBack?: () => void;
  isOverArtwork?: boolean;
};

/** The bar of a pushed screen. The offline pill takes its center when that is free. */
export function ScreenHeader({
  title,
  center,
  actions,
  backIcon = 'back',
  onBack = navigateBack,
  isOverArtwork = false,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isPillInCenter = !title && !center && !isLargeText;

  return (
    <View className="px-gutter">
      <View className="-mx-0.5 min-h-header flex-row items-center gap-2">
        <IconButton
          icon={BACK_ICONS[backIcon]}
          label={t(`common.${backIcon}`)}
          variant={isOverArtwork ? 'overlay' : 'surface'}
          onPress={() => onBack()}
        />
        <View className="flex-1">
          {title ? (
            <Text role="heading" variant="rowTitle" numberOfLines={1} className="text-center">
              {title}
            </Text>
          ) : (
            center
          )}
          {isPillInCenter && <OfflineBanner />}
        </View>
        <View className="min-w-touch flex-row items-center justify-end gap-1">{actions}</View>
      </View>
      {!isPillInCenter && <OfflineBanner className="mb-2" />}
    </View>
  );
}
