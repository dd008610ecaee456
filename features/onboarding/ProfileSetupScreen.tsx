import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormLayout } from '@/components/FormLayout';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { UserAvatar } from '@/components/UserAvatar';
import { updateAccount } from '@/features/auth/account';
import { DiscoverySwitch } from '@/features/friends/DiscoverySwitch';
import { saveDiscoverySettings } from '@/features/friends/queries';
import { NameFields } from '@/features/profile/NameFields';
import { useProfileForm } from '@/features/profile/useProfileForm';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { exitOnboarding } from './onboardingStore';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  /** Undefined until the switch is used. */
  const [isDiscoverable, setIsDiscoverable] = useState<boolean>();
  const form = useProfileForm({
    async saveProfile(names) {
      if (isDiscoverable !== undefined) await saveDiscoverySettings({ isDiscoverable });
      await updateAccount({ ...names, isOnboarded: true });
    },
  });

  return (
    <FormLayout
      header={
        <TabHeader
          title={t('onboarding.profile.title')}
          actions={<TextButton label={t('onboarding.profile.later')} onPress={exitOnboarding} />}
        />
      }
      footer={
        <>
          <RequestErrorNotice error={form.requestError} onRetry={form.submitForm} />
          <Button
            label={t('onboarding.continue')}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-4">
        <UserAvatar
          user={{ id: user?.id, displayName: form.displayName.trim() || '?' }}
          size={64}
        />
        <Text color="foreground-subtle" className="flex-1">
          {t('onboarding.profile.subtitle')}
        </Text>
      </View>
      <NameFields form={form} autoFocus />
      <DiscoverySwitch value={isDiscoverable ?? false} onChange={setIsDiscoverable} />
      {form.isSaved && <Redirect href="/onboarding/taste" />}
    </FormLayout>
  );
}
