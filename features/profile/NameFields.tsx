import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormField } from '@/components/FormField';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { HandleField } from './HandleField';
import type { ProfileForm } from './useProfileForm';

export function NameFields({ form, autoFocus }: { form: ProfileForm; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const handleInputRef = useRef<TextInput>(null);
  const hasNameError = form.hasSubmitted && !form.isNameValid;

  return (
    <>
      <FormField
        label={t('profile.displayName.label')}
        error={hasNameError ? t('profile.displayName.rule', LIMITS.displayName) : null}
        value={form.displayName}
        onChangeText={form.setDisplayName}
        onSubmitEditing={() => handleInputRef.current?.focus()}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <HandleField
        ref={handleInputRef}
        value={form.handleText}
        status={form.handleStatus}
        isTouched={form.hasSubmitted || form.handle.length >= LIMITS.handle.minLength}
        onChangeText={form.setTypedHandle}
        enterKeyHint="done"
      />
    </>
  );
}
