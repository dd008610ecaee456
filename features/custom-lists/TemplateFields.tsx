import { useState } from 'react';
import { View } from 'react-native';

import { FieldLabel } from '@/components/FieldLabel';
import { FilterChip } from '@/components/FilterChip';
import { FormField } from '@/components/FormField';
import { MenuRow } from '@/components/MenuRow';
import { OptionSheet } from '@/components/OptionSheet';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { Schemas } from '@/lib/api/types';
import { MESSAGES } from '@/lib/i18n/messages';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { ListFormErrors, ListFormValues } from './listFormValues';
import { CUSTOM_TEMPLATES } from './templates';

const TARGET_COUNT_PRESETS = ['5', '10', '25', '100'];

interface TemplateFieldsProps {
  values: ListFormValues;
  errors: ListFormErrors | null;
  onChange: (changes: Partial<ListFormValues>) => void;
}

function TargetCountField({ values, errors, onChange }: TemplateFieldsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const presetChips = TARGET_COUNT_PRESETS.map((targetCount) => (
    <FilterChip
      key={targetCount}
      label={targetCount}
      aria-label={t('customLists.topCount', { target: targetCount })}
      isSelected={targetCount === values.targetCount}
      onPress={() => onChange({ targetCount })}
    />
  ));

  return (
    <FormField
      label={t('customLists.form.targetCount')}
      value={values.targetCount}
      error={errors?.targetCount}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(targetCount) => onChange({ targetCount })}
      accessory={!isLargeText && presetChips}
    />
  );
}

function GenreField({ values, onChange }: TemplateFieldsProps) {
  const { t, locale } = useTranslation();
  const format = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const labelsByGenre = MESSAGES[locale].catalog.genres;
  const options = Object.keys(labelsByGenre)
    .filter((code): code is Schemas['Genre'] => code in labelsByGenre)
    .map((genre) => ({ value: genre, label: labelsByGenre[genre] }))
    .sort((left, right) => format.compareText(left.label, right.label));

  return (
    <>
      <MenuRow
        icon="sparkles-outline"
        label={t('customLists.form.genre')}
        description={t('customLists.form.genreHint')}
        value={values.genre ? labelsByGenre[values.genre] : t('customLists.form.noGenre')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Schemas['Genre'] | null>
          title={t('customLists.form.genre')}
          options={[{ value: null, label: t('customLists.form.noGenre') }, ...options]}
          value={values.genre}
          onSelect={(genre) => onChange({ genre })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The choice of template, followed by the selected template's option. */
export function TemplateFields(fieldProps: TemplateFieldsProps) {
  const { t } = useTranslation();
  const { values, errors, onChange } = fieldProps;

  return (
    <>
      <View className="gap-1">
        <FieldLabel>{t('customLists.form.template')}</FieldLabel>
        <View
          role="radiogroup"
          aria-label={t('customLists.form.template')}
          className="flex-row flex-wrap gap-x-2"
        >
          {CUSTOM_TEMPLATES.map((template) => (
            <FilterChip
              key={template}
              role="radio"
              label={t(`customLists.templates.${template}.name`)}
              isSelected={template === values.template}
              onPress={() => onChange({ template })}
            />
          ))}
        </View>
      </View>
      {values.template === 'ranked' && <TargetCountField {...fieldProps} />}
      {values.template === 'themed' && <GenreField {...fieldProps} />}
      {values.template === 'year' && (
        <FormField
          label={t('customLists.form.year')}
          hint={t('customLists.form.yearHint')}
          value={values.year}
          error={errors?.year}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={(year) => onChange({ year })}
        />
      )}
    </>
  );
}
