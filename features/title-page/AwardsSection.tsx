import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { joinMetadata } from '@/components/joinMetadata';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

function AwardRow({ award }: { award: Schemas['Award'] }) {
  const { t } = useTranslation();
  const { getAwardCategoryLabel, getAwardEventLabel } = useCatalogLabels();
  const isWinner = award.result === 'won';

  return (
    <View accessible className="flex-row items-center gap-gap py-2">
      <IconCircle
        icon={isWinner ? 'trophy' : 'ribbon-outline'}
        color={isWinner ? 'accent' : 'foreground-muted'}
        diameter={SPACING.touch}
      />
      <View className="flex-1">
        <Text variant="rowTitle">{getAwardCategoryLabel(award.category)}</Text>
        <Text variant="metadata">
          {joinMetadata([
            getAwardEventLabel(award.event),
            award.year,
            t(isWinner ? 'titles.winner' : 'titles.nominee'),
          ])}
        </Text>
      </View>
    </View>
  );
}

export function AwardsSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();

  if (title.awards.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('titles.awards')} />
      {title.awards.map((award, index) => (
        <AwardRow key={index} award={award} />
      ))}
    </View>
  );
}
