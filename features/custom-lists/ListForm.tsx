import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/showToast';
import { SwitchRow } from '@/components/SwitchRow';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { parseFormValues, validateFormValues, type ListFormValues } from './listFormValues';
import { TemplateFields } from './TemplateFields';

interface ListFormProps {
  heading: string;
  submitLabel: string;
  initialValues: ListFormValues;
  /** Stores the edit. The form stays open with its values if this rejects. */
  onSubmit: (fields: Schemas['NewList']) => Promise<void>;
  /** Leaves the screen. */
  onSaved: () => void;
}

export function ListForm({
  heading,
  submitLabel,
  initialValues,
  onSubmit,
  onSaved,
}: ListFormProps) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = validateFormValues(values, t);
  const visibleErrors = showsErrors ? errors : null;
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  const submission = useMutation({
    mutationFn: onSubmit,
    onError: () => showToast({ message: t('sync.saveFailed') }),
  });

  // In an effect, so that `DiscardChangesGuard` is disabled before `onSaved` navigates.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (submission.isSuccess) handleSaved();
  }, [submission.isSuccess]);

  function changeValues(changes: Partial<ListFormValues>) {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function submitForm() {
    if (Object.values(errors).some(Boolean)) setShowsErrors(true);
    else submission.mutate(parseFormValues(values));
  }

  return (
    <FormLayout
      header={<ScreenHeader title={heading} backIcon="close" />}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isPending || submission.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <FormField
        label={t('customLists.form.name')}
        placeholder={t(`customLists.templates.${values.template}.example`)}
        value={values.name}
        error={visibleErrors?.name}
        maxCharacterCount={LIMITS.listName.maxLength}
        autoFocus={initialValues.name === ''}
        returnKeyType="done"
        onChangeText={(name) => changeValues({ name })}
      />
      <TemplateFields values={values} errors={visibleErrors} onChange={changeValues} />
      <FormField
        multiline
        label={t('customLists.form.description')}
        placeholder={t('customLists.form.descriptionPlaceholder')}
        value={values.description}
        error={visibleErrors?.description}
        maxCharacterCount={LIMITS.listDescription.maxLength}
        onChangeText={(description) => changeValues({ description })}
      />
      <SwitchRow
        label={t('lists.sharing.publicList')}
        description={t('lists.sharing.customListHint')}
        value={values.isPublic}
        onChange={(isPublic) => changeValues({ isPublic })}
      />
      <DiscardChangesGuard hasChanges={isDirty && !submission.isSuccess} />
    </FormLayout>
  );
}
