import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TitlePoster } from '@/components/TitlePoster';
import { Touchable } from '@/components/Touchable';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';
import { openTitle } from '@/lib/titles/titleNavigation';

import type { Screening, TheaterProgram } from './groupShowtimes';
import { ScreeningTimes } from './ScreeningTimes';
import { VenueHeading } from './VenueHeading';

export const SCREENING_POSTER_STYLE = { width: 60, aspectRatio: POSTER_ASPECT_RATIO };

function ScreeningRow({ screening }: { screening: Screening }) {
  const { title, name } = screening;
  const details = (
    <>
      <Text variant="rowTitle">{name}</Text>
      <ScreeningTimes screening={screening} />
    </>
  );

  if (!title) {
    return (
      <View className="flex-row items-center gap-gap">
        <View
          className="items-center justify-center rounded-poster-small border border-divider bg-surface-raised"
          style={SCREENING_POSTER_STYLE}
        >
          <Icon name="film-outline" color="foreground-subtle" />
        </View>
        <View className="flex-1">{details}</View>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-gap">
      <TitlePoster title={title} width={SCREENING_POSTER_STYLE.width} />
      <Touchable className="flex-1" onPress={() => openTitle(title)}>
        {details}
      </Touchable>
    </View>
  );
}

export function TheaterSection({ theater }: { theater: TheaterProgram }) {
  return (
    <View className="gap-3.5 pb-section">
      <VenueHeading venue={theater} />
      {theater.screenings.map((screening) => (
        <ScreeningRow key={screening.key} screening={screening} />
      ))}
    </View>
  );
}
