import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { navigateBack } from '@/components/navigateBack';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { CoverField } from '@/features/images/CoverField';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Community } from './queries';
import { useCommunityForm } from './useCommunityForm';

/** Edits `community`, or creates one if it is omitted. */
export function CommunityForm({ community }: { community?: Community }) {
  const { t } = useTranslation();
  const form = useCommunityForm(community);
  const [isUploading, setIsUploading] = useState(false);
  const { communityId, coverUrl, isSaved } = form;
  const isNew = community === undefined;

  // Runs after the render that disables the guard, which would otherwise prevent this navigation.
  useEffect(() => {
    if (!isSaved) return;
    if (isNew) router.replace(`/communities/${communityId}`);
    else navigateBack();
  }, [isSaved, isNew, communityId]);

  return (
    <FormLayout
      header={
        <ScreenHeader
          title={t(isNew ? 'communities.form.newHeading' : 'communities.form.editHeading')}
          backIcon="close"
        />
      }
      footer={
        <>
          <RequestErrorNotice error={form.requestError} onRetry={form.submitForm} />
          <Button
            label={t(isNew ? 'communities.form.create' : 'common.save')}
            isLoading={form.isSaving}
            disabled={isUploading}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormField
        label={t('communities.form.name')}
        placeholder={t('communities.form.namePlaceholder')}
        error={form.nameError}
        maxCharacterCount={LIMITS.communityName.maxLength}
        value={form.name}
        onChangeText={form.setName}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <FormField
        label={t('communities.form.description')}
        placeholder={t('communities.form.descriptionPlaceholder')}
        error={form.descriptionError}
        maxCharacterCount={LIMITS.communityDescription.maxLength}
        value={form.description}
        onChangeText={form.setDescription}
        multiline
      />
      <View className="gap-2">
        <CoverField
          label={t('communities.form.cover')}
          image={coverUrl ? { mediaUrl: coverUrl } : null}
          onChange={form.setCover}
          onUploadingChange={setIsUploading}
        />
        {!coverUrl && <Text variant="metadata">{t('communities.form.coverHint')}</Text>}
      </View>
      <DiscardChangesGuard hasChanges={(form.hasChanges || isUploading) && !isSaved} />
    </FormLayout>
  );
}
