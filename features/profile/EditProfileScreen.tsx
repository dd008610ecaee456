import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { navigateBack } from '@/components/navigateBack';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { updateAccount } from '@/features/auth/account';
import { useImageUpload } from '@/features/images/useImageUpload';
import { LIMITS } from '@/lib/api/generated/limits';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { sessionStore, type CurrentUser } from '@/lib/auth/session';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';

import { AvatarField } from './AvatarField';
import { NameFields } from './NameFields';
import { ProfileVisitorView } from './ProfileVisitorView';
import { useProfileForm } from './useProfileForm';

const BIO_STYLE = { minHeight: 88 };

async function saveChanges(changes: Schemas['UserChanges']): Promise<void> {
  await updateAccount(changes);
  playSuccessHaptic();
  // Any cached byline may hold the previous name or avatar.
  void queryClient.invalidateQueries();
}

function EditProfileForm({ user }: { user: CurrentUser }) {
  const { t } = useTranslation();
  const [bio, setBio] = useState(user.bio);
  const [city, setCity] = useState(user.city ?? '');
  /** Undefined while unchanged, and null once removed. */
  const [avatar, setAvatar] = useState<Schemas['UploadedImage'] | null>();
  const upload = useImageUpload({ aspectRatio: 1, onUploaded: setAvatar });
  const avatarUrl = avatar === undefined ? user.avatarUrl : (avatar?.mediaUrl ?? null);
  const isUploadUnfinished = upload.status !== 'idle';

  const isBioValid = countCharacters(bio) <= LIMITS.bio.maxLength;
  const isCityValid = countCharacters(city) <= LIMITS.city.maxLength;
  const form = useProfileForm({
    initialNames: user,
    areOtherFieldsValid: isBioValid && isCityValid,
    saveProfile: (names) =>
      saveChanges({ ...names, bio, city, avatarImageId: avatar && avatar.id }),
  });
  const hasTextChanges =
    form.displayName !== user.displayName ||
    form.handle !== user.handle ||
    bio !== user.bio ||
    city !== (user.city ?? '');
  const hasChanges = hasTextChanges || avatar !== undefined || isUploadUnfinished;

  // Runs after the render that disables the guard, which would otherwise prevent this navigation.
  useEffect(() => {
    if (form.isSaved) navigateBack();
  }, [form.isSaved]);

  return (
    <FormLayout
      header={<ScreenHeader title={t('profile.edit.heading')} />}
      footer={
        <>
          <RequestErrorNotice error={form.requestError} onRetry={form.submitForm} />
          <Button
            label={t('common.save')}
            isLoading={form.isSaving}
            disabled={isUploadUnfinished}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AvatarField user={{ ...user, avatarUrl }} upload={upload} onRemove={() => setAvatar(null)} />
      <NameFields form={form} />
      <FormField
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        error={isBioValid ? null : t('profile.edit.tooLong', LIMITS.bio)}
        maxCharacterCount={LIMITS.bio.maxLength}
        value={bio}
        onChangeText={setBio}
        multiline
        style={BIO_STYLE}
      />
      <FormField
        label={t('profile.edit.city')}
        hint={t('profile.edit.cityHint')}
        error={isCityValid ? null : t('profile.edit.tooLong', LIMITS.city)}
        value={city}
        onChangeText={setCity}
        autoCapitalize="words"
        // The city is public, so autofilling the name must not also fill it.
        autoComplete="off"
        enterKeyHint="done"
      />
      <DiscardChangesGuard hasChanges={hasChanges && !form.isSaved} />
    </FormLayout>
  );
}

export function EditProfileScreen() {
  // Unlike `useCurrentUser`, this outlives an expired token, so typed text survives the sign-in.
  const user = useStore(sessionStore, (session) => session.user);

  if (user) return <EditProfileForm key={user.id} user={user} />;
  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <ProfileVisitorView />
    </ScreenLayout>
  );
}
