import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { COVER_ASPECT_RATIO } from '@/features/images/imageGeometry';
import { COLORS } from '@/lib/theme/tokens';

import { getCommunityColors, getCommunityInitial } from './communityStyle';
import type { Community } from './queries';
import { TheaterSeats } from './TheaterSeats';

const POSTER_DISPLAY_WIDTH = 100;
const MIN_POSTER_COUNT = 3;
const BACKDROP_DISPLAY_WIDTH = 390;
const INITIAL_STYLE = { fontSize: 76, lineHeight: 92 };

type CoverProps = { community: Community };

/** What the drawn theater shows: a row of posters, one backdrop, or the community's initial. */
function CoverArtwork({ community }: CoverProps) {
  const { coverTitles } = community;
  const [firstTitle] = coverTitles;

  if (coverTitles.length >= MIN_POSTER_COUNT) {
    return coverTitles.map((title) => (
      <RemoteImage
        key={title.id}
        path={title.posterUrl}
        displayWidth={POSTER_DISPLAY_WIDTH}
        placeholderColor={title.dominantColor}
        className="aspect-[2/3] h-full rounded-md"
      />
    ));
  }

  const colors = getCommunityColors(community.id);
  return (
    <View
      className="aspect-video h-full items-center justify-center overflow-hidden rounded-md"
      style={{ backgroundColor: colors.light }}
    >
      {firstTitle ? (
        <RemoteImage
          path={firstTitle.backdropUrl}
          displayWidth={BACKDROP_DISPLAY_WIDTH}
          placeholderColor={firstTitle.dominantColor}
          className="absolute inset-0"
        />
      ) : (
        <Text
          weight="extrabold"
          allowFontScaling={false}
          style={[INITIAL_STYLE, { color: colors.dark }]}
        >
          {getCommunityInitial(community.name)}
        </Text>
      )}
    </View>
  );
}

function DrawnCover({ community }: CoverProps) {
  const gradientId = useId();
  const colors = getCommunityColors(community.id);

  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="62%" r="75%">
            <Stop offset="0" stopColor={colors.medium} />
            <Stop offset="1" stopColor={colors.dark} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-x-0 top-[11%] h-[56%] flex-row justify-center gap-1.5">
        <CoverArtwork community={community} />
      </View>
      <TheaterSeats farColor={colors.dark} nearColor={COLORS.surface} />
    </>
  );
}

/** Fills its parent's width with the uploaded cover, or else with a drawn theater. */
export function CommunityCover({ community }: CoverProps) {
  return (
    <View
      aria-hidden
      className="w-full overflow-hidden"
      style={{ aspectRatio: COVER_ASPECT_RATIO }}
    >
      {community.coverUrl ? (
        <RemoteImage
          path={community.coverUrl}
          displayWidth={BACKDROP_DISPLAY_WIDTH}
          className="flex-1"
        />
      ) : (
        <DrawnCover community={community} />
      )}
    </View>
  );
}
