import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/components/UserAvatar';
import { openCredits, openPerson } from '@/features/people/personNavigation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const AVATAR_SIZE = 68;
/** At the default text size. A longer name widens its column instead of breaking in a word. */
const COLUMN_WIDTH = 80;
const MAX_CAST_COUNT = 10;

export function CastSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const columnWidth = COLUMN_WIDTH * Math.max(useWindowDimensions().fontScale, 1);

  if (title.cast.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={t('titles.cast')}
        action={{ label: t('common.seeAll'), onPress: () => openCredits(title.id) }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-1.5 px-3.5"
      >
        {title.cast.slice(0, MAX_CAST_COUNT).map((credit, index) => (
          <Touchable
            key={index}
            onPress={() => openPerson(credit)}
            className="items-center gap-2"
            style={{ minWidth: columnWidth }}
          >
            <UserAvatar user={{ displayName: credit.personName }} size={AVATAR_SIZE} />
            <View className="items-center">
              <Text variant="metadata" weight="semibold" color="foreground" className="text-center">
                {credit.personName.replace(' ', '\n')}
              </Text>
              <Text
                variant="metadata"
                numberOfLines={2}
                style={{ maxWidth: columnWidth }}
                className="text-center"
              >
                {credit.character}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
