import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldLabel } from '@/components/FieldLabel';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { TitleRow } from '@/components/TitleRow';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { AddTitleSheet } from './AddTitleSheet';
import { starterTitlesQueryOptions } from './queries';
import { TitleSearchResults } from './TitleSearchResults';

type TitleSummary = Schemas['TitleSummary'];

type TitleSelection = {
  titleIds: readonly string[];
  maxCount: number;
  onDeselect: (title: TitleSummary) => void;
};

type TitlePickerProps = {
  heading: string;
  onSelect: (title: TitleSummary) => void;
  /** Pass to pick several titles. Without it, the sheet closes after the first. */
  selection?: TitleSelection;
  /** See `Sheet`. */
  onClose?: () => void;
};

type PickerPartProps = TitlePickerProps & {
  searchText: string;
  onChangeSearchText: (text: string) => void;
};

function isSelectionFull(selection: TitleSelection | undefined): boolean {
  return selection !== undefined && selection.titleIds.length >= selection.maxCount;
}

function PickerHeader({ heading, selection, searchText, onChangeSearchText }: PickerPartProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  return (
    <View className="gap-2 pb-gap">
      <SectionTitle
        title={heading}
        subtitle={selection && t('search.selectedCount', { count: selection.titleIds.length })}
        action={{
          label: t(selection ? 'common.done' : 'common.cancel'),
          onPress: () => closeSheet(),
        }}
      />
      <SearchField
        value={searchText}
        onChangeText={onChangeSearchText}
        placeholder={t('search.titlePlaceholder')}
      />
      {isSelectionFull(selection) && <Notice tone="accent" message={t('search.selectionFull')} />}
    </View>
  );
}

function PickerOptions({ searchText, selection, onSelect, onChangeSearchText }: PickerPartProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const starterTitlesQuery = useQuery(starterTitlesQueryOptions);
  const [isAddingTitle, setIsAddingTitle] = useState(false);

  function toggleTitle(title: TitleSummary) {
    playToggleHaptic();
    if (!selection) {
      closeSheet(() => onSelect(title));
    } else if (selection.titleIds.includes(title.id)) {
      selection.onDeselect(title);
    } else if (!isSelectionFull(selection)) {
      onSelect(title);
    }
  }

  function selectAddedTitle(title: TitleSummary) {
    if (!selection?.titleIds.includes(title.id)) toggleTitle(title);
    // A picker that stays open then shows the title as selected.
    onChangeSearchText(title.name);
  }

  function renderTitle(title: TitleSummary) {
    return (
      <TitleRow
        key={title.id}
        title={title}
        isSelected={selection?.titleIds.includes(title.id)}
        onPress={() => toggleTitle(title)}
      />
    );
  }

  if (searchText.trim() !== '') {
    return (
      <>
        <TitleSearchResults
          searchText={searchText}
          renderTitle={renderTitle}
          onAddTitle={() => setIsAddingTitle(true)}
        />
        {isAddingTitle && (
          <AddTitleSheet
            searchText={searchText}
            onSelect={selectAddedTitle}
            onClose={() => setIsAddingTitle(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <FieldLabel>{t('search.popularTitles')}</FieldLabel>
      <QueryView query={starterTitlesQuery} skeleton={<RowListSkeleton />}>
        {(titles) => titles.map(renderTitle)}
      </QueryView>
    </>
  );
}

/** A sheet for choosing one title, or several, by search. */
export function TitlePicker(pickerProps: TitlePickerProps) {
  const [searchText, setSearchText] = useState('');
  const partProps = { ...pickerProps, searchText, onChangeSearchText: setSearchText };

  return (
    <Sheet
      isTall
      label={pickerProps.heading}
      header={<PickerHeader {...partProps} />}
      onClose={pickerProps.onClose}
    >
      <PickerOptions {...partProps} />
    </Sheet>
  );
}
