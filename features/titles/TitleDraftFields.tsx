import { View } from 'react-native';

import { FieldLabel } from '@/components/FieldLabel';
import { FilterChip } from '@/components/FilterChip';
import { FormField } from '@/components/FormField';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getNameError, getYearError, type TitleDraft } from './titleDraft';

const TITLE_KINDS = ['movie', 'show'] as const;

type TitleDraftFieldsProps = {
  draft: TitleDraft;
  showsErrors: boolean;
  onChange: (changes: Partial<TitleDraft>) => void;
};

export function TitleDraftFields({ draft, showsErrors, onChange }: TitleDraftFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        label={t('addTitle.name')}
        value={draft.name}
        error={showsErrors ? getNameError(draft.name) : null}
        onChangeText={(name) => onChange({ name })}
        autoCorrect={false}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-4">
        <View className="gap-2">
          <FieldLabel>{t('titles.kind')}</FieldLabel>
          <View
            role="radiogroup"
            aria-label={t('titles.kind')}
            className="min-h-button flex-row items-center gap-2"
          >
            {TITLE_KINDS.map((kind) => (
              <FilterChip
                key={kind}
                role="radio"
                label={t(`common.titleKinds.${kind}`)}
                isSelected={draft.kind === kind}
                onPress={() => onChange({ kind })}
              />
            ))}
          </View>
        </View>
        <View className="min-w-28 flex-1">
          <FormField
            label={t('addTitle.year')}
            placeholder={t('addTitle.yearPlaceholder')}
            value={draft.yearText}
            error={showsErrors ? getYearError(draft.yearText) : null}
            onChangeText={(yearText) => onChange({ yearText: yearText.trim() })}
            keyboardType="number-pad"
            returnKeyType="done"
          />
        </View>
      </View>
    </>
  );
}
