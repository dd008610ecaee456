import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PosterStack } from '@/components/PosterStack';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { SYSTEM_LISTS, type SystemTemplate } from './systemLists';
import { useOwnListItems } from './useOwnLists';

const PREVIEW_TITLE_COUNT = 3;

interface SystemListCardProps {
  list: Schemas['List'];
  template: SystemTemplate;
}

export function SystemListCard({ list, template }: SystemListCardProps) {
  const { t } = useTranslation();
  const { href, icon, color } = SYSTEM_LISTS[template];
  // The items include pending edits; the server's summary applies only until they load.
  const { data: items } = useOwnListItems(list.id);
  const previewTitles = items?.slice(0, PREVIEW_TITLE_COUNT).map((item) => item.title);
  const name = t(`lists.${template}.name`);
  const metadata = joinMetadata([
    t('lists.titleCount', { count: items?.length ?? list.itemCount }),
    list.isPublic ? t('lists.public') : null,
  ]);

  return (
    <Card
      tint={color}
      aria-label={`${name}, ${metadata}`}
      className="flex-1"
      onPress={() => router.push(href)}
    >
      <PosterStack titles={previewTitles ?? list.previewTitles} />
      <View className="flex-row items-center gap-1.5 pb-0.5">
        <Icon name={icon} size={17} color={color} />
        <Text variant="rowTitle" className="shrink">
          {name}
        </Text>
      </View>
      <Text variant="metadata">{metadata}</Text>
    </Card>
  );
}
