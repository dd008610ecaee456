import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldLabel } from '@/components/FieldLabel';
import { joinMetadata } from '@/components/joinMetadata';
import { QueryView, type QueryState } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { useTitleSearch } from '@/features/titles/useTitleSearch';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getMergeCandidatesQueryOptions } from './queries';

type TitleSummary = Schemas['TitleSummary'];
type SelectionProps = { source: TitleSummary; onSelect: (target: TitleSummary) => void };

function TargetRows({
  query,
  source,
  onSelect,
}: SelectionProps & { query: QueryState<TitleSummary[]> }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  function renderTargets(titles: TitleSummary[]) {
    const targets = titles.filter(({ id }) => id !== source.id);
    if (targets.length === 0) {
      return (
        <Text color="foreground-muted" className="py-2">
          {t('moderation.merge.noMatches')}
        </Text>
      );
    }
    return targets.map((title) => (
      <TitleRow key={title.id} title={title} onPress={() => closeSheet(() => onSelect(title))} />
    ));
  }

  return (
    <QueryView query={query} skeleton={<RowListSkeleton rowCount={3} />}>
      {renderTargets}
    </QueryView>
  );
}

/** Chooses the title that `source` duplicates, from suggestions or by search. */
export function MergeTargetSheet({
  source,
  onSelect,
  onClose,
}: SelectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const candidatesQuery = useQuery(getMergeCandidatesQueryOptions(source.id));
  const search = useTitleSearch(searchText);
  const isSearching = searchText.trim() !== '';
  const header = (
    <View className="gap-2 pb-gap">
      <SectionTitle
        title={t('moderation.merge.heading')}
        subtitle={joinMetadata([source.name, source.year])}
      />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search.titlePlaceholder')}
      />
    </View>
  );

  return (
    <Sheet isTall label={t('moderation.merge.heading')} header={header} onClose={onClose}>
      {!isSearching && <FieldLabel>{t('moderation.merge.candidates')}</FieldLabel>}
      <TargetRows
        query={isSearching ? search : candidatesQuery}
        source={source}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
