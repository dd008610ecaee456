import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldLabel } from '@/components/FieldLabel';
import { Notice } from '@/components/Notice';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getNearMatchesQueryOptions, titleKeys } from './queries';
import { getNameError, getYearError, toNewTitle, useTitleDraft } from './titleDraft';
import { TitleDraftFields } from './TitleDraftFields';
import { SEARCH_DEBOUNCE_MS } from './useTitleSearch';

type AddTitleFormProps = {
  /** What the user searched for; fills in the form. */
  searchText: string;
  /** Receives the added title or the chosen near match, after the sheet has closed. */
  onSelect: (title: Schemas['TitleSummary']) => void;
};

type AddTitleSheetProps = AddTitleFormProps & {
  /** See `Sheet`. */
  onClose?: () => void;
};

function useNearMatches(name: string) {
  const debouncedName = useDebouncedValue(name, SEARCH_DEBOUNCE_MS);
  const isNameValid = getNameError(debouncedName) === null;
  const { data = [], isFetching } = useQuery({
    ...getNearMatchesQueryOptions(debouncedName),
    enabled: isNameValid,
  });

  return { titles: isNameValid ? data : [], isLoading: isFetching || name !== debouncedName };
}

function AddTitleForm({ searchText, onSelect }: AddTitleFormProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { draft, updateDraft, clearDraft } = useTitleDraft(searchText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nearMatches = useNearMatches(draft.name.trim());
  const hasNearMatches = nearMatches.titles.length > 0;

  function selectTitle(title: Schemas['TitleSummary']) {
    closeSheet(() => {
      clearDraft();
      onSelect(title);
    });
  }

  const addTitle = useOnlineMutation({
    mutationFn: (body: Schemas['NewTitle']) => unwrapResponse(api.POST('/titles', { body })),
    onSuccess: (title) => {
      playSuccessHaptic();
      void queryClient.invalidateQueries({ queryKey: titleKeys.searches });
      selectTitle(title);
    },
    // Shown in the form, with a Retry action.
    onError: () => undefined,
  });

  function submitDraft() {
    setHasSubmitted(true);
    if (getNameError(draft.name) || getYearError(draft.yearText)) return;
    addTitle.mutate(toNewTitle(draft));
  }

  return (
    <View className="gap-4">
      <Text color="foreground-muted">{t('addTitle.explanation')}</Text>
      <TitleDraftFields draft={draft} showsErrors={hasSubmitted} onChange={updateDraft} />
      {hasNearMatches && (
        <View>
          <FieldLabel>{t('addTitle.nearMatches')}</FieldLabel>
          {nearMatches.titles.map((title) => (
            <TitleRow key={title.id} title={title} onPress={() => selectTitle(title)} />
          ))}
        </View>
      )}
      {isOnline ? (
        <RequestErrorNotice error={addTitle.error} onRetry={submitDraft} />
      ) : (
        <Notice icon="cloud-offline-outline" message={t('sync.errors.network_error')} />
      )}
      <Button
        label={t(hasNearMatches ? 'addTitle.submitAnyway' : 'addTitle.submit')}
        variant={hasNearMatches ? 'secondary' : 'primary'}
        isLoading={addTitle.isPending || nearMatches.isLoading}
        disabled={!isOnline}
        onPress={submitDraft}
      />
    </View>
  );
}

export function AddTitleSheet({ onClose, ...formProps }: AddTitleSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('addTitle.heading')} onClose={onClose}>
      <AddTitleForm {...formProps} />
    </Sheet>
  );
}
