import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PosterStack } from '@/components/PosterStack';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { SYSTEM_LISTS, type SystemTemplate } from '@/features/lists/systemLists';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useListPreview } from './useListPreview';

interface SystemListTileProps {
  list: Schemas['List'];
  template: SystemTemplate;
}

export function SystemListTile({ list, template }: SystemListTileProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const { href, icon, color } = SYSTEM_LISTS[template];
  const { itemCount, previewTitles } = useListPreview(list);
  const name = t(`lists.${template}.name`);
  const metadata = joinMetadata([
    t('lists.titleCount', { count: itemCount }),
    list.isPublic ? t('lists.public') : null,
  ]);

  return (
    <Card
      tint={color}
      aria-label={`${name}, ${metadata}`}
      className={isLargeText ? 'w-full' : 'flex-1'}
      onPress={() => router.push(href)}
    >
      <PosterStack titles={previewTitles} />
      <View className="flex-row items-center gap-1.5 pb-0.5">
        {!isNarrow && <Icon name={icon} size={17} color={color} />}
        <Text variant={isNarrow ? 'label' : 'rowTitle'} className="shrink">
          {name}
        </Text>
      </View>
      <Text variant="metadata">{metadata}</Text>
    </Card>
  );
}
