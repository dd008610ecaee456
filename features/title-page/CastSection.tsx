import { ScrollView, View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/components/UserAvatar';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const AVATAR_SIZE = 68;

export function CastSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();

  if (title.cast.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('titles.cast')} />
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-2 px-2"
      >
        {title.cast.map((credit, index) => (
          <View key={index} accessible className="w-24 items-center gap-2">
            <UserAvatar user={{ displayName: credit.personName }} size={AVATAR_SIZE} />
            <View className="w-full">
              <Text variant="metadata" weight="semibold" color="foreground" className="text-center">
                {credit.personName}
              </Text>
              <Text variant="metadata" numberOfLines={2} className="text-center">
                {credit.character}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
