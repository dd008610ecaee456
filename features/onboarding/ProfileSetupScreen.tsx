import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { UserAvatar } from '@/components/UserAvatar';
import { updateAccount } from '@/features/auth/account';
import { RequestErrorNotice } from '@/features/auth/RequestErrorNotice';
import { HandleField } from '@/features/profile/HandleField';
import { normalizeHandle, suggestHandle } from '@/features/profile/handles';
import { useHandleStatus } from '@/features/profile/useHandleStatus';
import { ApiError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';

import { exitOnboarding } from './onboardingStore';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const handleInputRef = useRef<TextInput>(null);
  const [displayName, setDisplayName] = useState('');
  /** Null while the handle is still derived from `displayName`. */
  const [typedHandle, setTypedHandle] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, error, variables, isPending } = useMutation({ mutationFn: updateAccount });

  const handleText = typedHandle ?? suggestHandle(displayName);
  const handle = normalizeHandle(handleText);
  const checkedStatus = useHandleStatus(handle);
  // Another user can take the handle between the availability check and the save.
  const isHandleConflict = error instanceof ApiError && error.code === 'handle_taken';
  const handleStatus = isHandleConflict && variables?.handle === handle ? 'taken' : checkedStatus;
  const nameLength = countCharacters(displayName);
  const isNameValid =
    nameLength >= LIMITS.displayName.minLength && nameLength <= LIMITS.displayName.maxLength;

  function submitProfile() {
    setHasSubmitted(true);
    if (isNameValid && handleStatus !== 'invalid' && handleStatus !== 'taken') {
      mutate(
        { displayName, handle, isOnboarded: true },
        { onSuccess: () => router.replace('/onboarding/taste') },
      );
    }
  }

  return (
    <FormLayout
      header={
        <TabHeader
          title={t('onboarding.profile.title')}
          actions={<TextButton label={t('onboarding.profile.later')} onPress={exitOnboarding} />}
        />
      }
      footer={
        <Button label={t('onboarding.continue')} isLoading={isPending} onPress={submitProfile} />
      }
    >
      <View className="flex-row items-center gap-4">
        <UserAvatar user={{ id: user?.id, displayName: displayName.trim() || '?' }} size={64} />
        <Text color="foreground-subtle" className="flex-1">
          {t('onboarding.profile.subtitle')}
        </Text>
      </View>
      <FormField
        label={t('profile.displayName.label')}
        error={
          hasSubmitted && !isNameValid ? t('profile.displayName.rule', LIMITS.displayName) : null
        }
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={() => handleInputRef.current?.focus()}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <HandleField
        ref={handleInputRef}
        value={handleText}
        status={handleStatus}
        isTouched={hasSubmitted || handle.length >= LIMITS.handle.minLength}
        onChangeText={setTypedHandle}
        onSubmitEditing={submitProfile}
        enterKeyHint="done"
      />
      {!isHandleConflict && <RequestErrorNotice error={error} onRetry={submitProfile} />}
    </FormLayout>
  );
}
