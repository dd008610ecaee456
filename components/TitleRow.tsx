import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTitle } from '@/lib/titles/titleNavigation';

import { joinMetadata } from './joinMetadata';
import { PosterImage } from './PosterImage';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRatingShortcut } from './useRatingShortcut';

const POSTER_WIDTH = 48;

type TitleRowProps = {
  title: Schemas['TitleSummary'];
  /** Defaults to the year, kind and director; `null` removes the line. */
  subtitle?: string | null;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Outside the row's touch target, so it may contain a button. */
  trailing?: ReactNode;
  /** Replaces opening the title page and disables the rating shortcut. */
  onPress?: () => void;
  /** When set, the row is a checkbox. */
  isSelected?: boolean;
};

export function TitleRow({
  title,
  subtitle,
  children,
  leading,
  trailing,
  onPress,
  isSelected,
}: TitleRowProps) {
  const { t } = useTranslation();
  const ratingShortcut = useRatingShortcut(title);
  const pressProps = onPress ? { onPress } : { onPress: () => openTitle(title), ...ratingShortcut };
  const isSelectable = isSelected !== undefined;

  return (
    <View className="flex-row items-center gap-gap">
      {leading}
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        className="flex-1 flex-row items-center gap-gap py-2"
        {...pressProps}
      >
        <PosterImage title={title} width={POSTER_WIDTH} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {title.name}
          </Text>
          {subtitle !== null && (
            <Text variant="metadata" numberOfLines={2}>
              {subtitle ??
                joinMetadata([
                  title.year,
                  t(`common.titleKinds.${title.kind}`),
                  title.directorName,
                ])}
            </Text>
          )}
          {children}
        </View>
        {isSelectable && <SelectionMark isSelected={isSelected} />}
      </Touchable>
      {trailing}
    </View>
  );
}
