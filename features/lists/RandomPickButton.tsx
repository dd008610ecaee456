import { useState } from 'react';
import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { Button } from '@/components/Button';
import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTitle } from '@/lib/titles/titleNavigation';

const POSTER_WIDTH = 132;

interface PickedTitleProps {
  title: Schemas['TitleSummary'];
  /** Omitted when there is no other title to pick. */
  onPickAgain?: () => void;
}

function PickedTitle({ title, onPickAgain }: PickedTitleProps) {
  const { t } = useTranslation();
  const { getGenreLabel } = useCatalogLabels();
  const { closeSheet } = useSheet();

  return (
    <View className="gap-1">
      <View aria-live="polite" className="items-center gap-1 pb-4">
        <Text variant="overline" className="pb-2">
          {t('lists.pick.heading')}
        </Text>
        <PosterImage title={title} width={POSTER_WIDTH} />
        <Text role="heading" variant="subheading" className="pt-2 text-center">
          {title.name}
        </Text>
        <Text variant="metadata" className="text-center">
          {joinMetadata([title.year, title.genres.map(getGenreLabel).join(', ')])}
        </Text>
        <AverageRating average={title.avgRating} />
      </View>
      <Button label={t('lists.pick.open')} onPress={() => closeSheet(() => openTitle(title))} />
      {onPickAgain && (
        <Button
          variant="ghost"
          icon="shuffle"
          label={t('lists.pick.again')}
          onPress={onPickAgain}
        />
      )}
    </View>
  );
}

/** Picks one of `items` at random, never the same one twice in a row. */
export function RandomPickButton({ items }: { items: Schemas['ListItem'][] }) {
  const { t } = useTranslation();
  const [pickedTitle, setPickedTitle] = useState<Schemas['TitleSummary']>();

  function pickTitle() {
    const candidates = items.filter((item) => item.titleId !== pickedTitle?.id);
    playToggleHaptic();
    setPickedTitle(candidates[Math.floor(Math.random() * candidates.length)]?.title);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="shuffle"
        label={t('lists.pick.action')}
        disabled={items.length === 0}
        className="my-1.5"
        onPress={pickTitle}
      />
      {pickedTitle && (
        <Sheet label={t('lists.pick.heading')} onClose={() => setPickedTitle(undefined)}>
          <PickedTitle title={pickedTitle} onPickAgain={items.length > 1 ? pickTitle : undefined} />
        </Sheet>
      )}
    </>
  );
}
