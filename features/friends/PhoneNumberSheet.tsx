import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { hashAddress, normalizePhoneNumber } from './contactHashes';
import { saveDiscoverySettings } from './queries';

/** Null removes the stored number. */
async function savePhoneNumber(phoneNumber: string | null): Promise<void> {
  const phoneHash = phoneNumber && (await hashAddress(phoneNumber));
  await saveDiscoverySettings({ isDiscoverable: true, phoneHash });
}

type PhoneNumberFormProps = {
  hasPhoneNumber: boolean;
  /** Held by the caller, so that closing the sheet discards nothing. */
  text: string;
  onChangeText: (text: string) => void;
};

function PhoneNumberForm({ hasPhoneNumber, text, onChangeText }: PhoneNumberFormProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // Fixed at opening, so that the sheet keeps its height while it closes after a save.
  const [canRemove] = useState(hasPhoneNumber);
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: savePhoneNumber,
    onSuccess: () => closeSheet(() => onChangeText('')),
  });
  const phoneNumber = normalizePhoneNumber(text);

  function submitNumber() {
    setHasSubmitted(true);
    if (phoneNumber) mutate(phoneNumber);
  }

  return (
    <View className="gap-4">
      <Text color="foreground-muted">{t('friends.phone.explanation')}</Text>
      <FormField
        label={t('friends.phone.label')}
        hint={phoneNumber ? formatIncompletePhoneNumber(phoneNumber) : t('friends.phone.hint')}
        error={hasSubmitted && !phoneNumber ? t('friends.phone.invalid') : null}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitNumber}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />
      <View className="gap-1">
        <Button label={t('common.save')} isLoading={isPending} onPress={submitNumber} />
        {canRemove && (
          <Button
            variant="ghost"
            label={t('friends.phone.remove')}
            disabled={isPending}
            onPress={() => mutate(null)}
          />
        )}
      </View>
    </View>
  );
}

type PhoneNumberSheetProps = PhoneNumberFormProps & { onClose: () => void };

export function PhoneNumberSheet({ onClose, ...formProps }: PhoneNumberSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('friends.phone.heading')} onClose={onClose}>
      <PhoneNumberForm {...formProps} />
    </Sheet>
  );
}
