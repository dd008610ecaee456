import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { ApiError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';

import { createCommunity, editCommunity } from './actions';
import type { Community } from './queries';

/** The state of `CommunityForm`, and the request that saves it. */
export function useCommunityForm(community: Community | undefined) {
  const { t } = useTranslation();
  const [communityId] = useState(() => community?.id ?? randomUUID());
  const savedText = community ?? { name: '', description: '' };
  const [name, setName] = useState(savedText.name);
  const [description, setDescription] = useState(savedText.description);
  /** Undefined while unchanged, and null once removed. */
  const [cover, setCover] = useState<Schemas['UploadedImage'] | null>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const saveCommunity = community ? editCommunity : createCommunity;
  const { mutate, error, variables, isPending, isSuccess } = useOnlineMutation({
    mutationFn: (fields: Schemas['CommunityFields']) => saveCommunity(communityId, fields),
    onSuccess: playSuccessHaptic,
    // Replaces the toast, and uncovers the error in the form.
    onError: () => Keyboard.dismiss(),
  });

  function getLengthError(text: string, { maxLength }: { maxLength: number }): string | null {
    return countCharacters(text) > maxLength ? t('communities.form.tooLong', { maxLength }) : null;
  }

  const isNameEmpty = countCharacters(name) === 0;
  const isNameConflict = error instanceof ApiError && error.code === 'community_name_taken';
  const nameLengthError = getLengthError(name, LIMITS.communityName);
  const descriptionError = getLengthError(description, LIMITS.communityDescription);

  function getNameError(): string | null {
    if (hasSubmitted && isNameEmpty) return t('communities.form.nameRequired');
    if (isNameConflict && variables?.name === name)
      return t('communities.errors.community_name_taken');
    return nameLengthError;
  }

  function submitForm() {
    setHasSubmitted(true);
    if (isNameEmpty || nameLengthError || descriptionError) return;
    mutate({ name, description, coverImageId: cover && cover.id });
  }

  return {
    communityId,
    name,
    setName,
    nameError: getNameError(),
    description,
    setDescription,
    descriptionError,
    coverUrl: cover === undefined ? community?.coverUrl : cover?.mediaUrl,
    setCover,
    hasChanges:
      name !== savedText.name || description !== savedText.description || cover !== undefined,
    submitForm,
    isSaving: isPending,
    isSaved: isSuccess,
    requestError: isNameConflict ? null : error,
  };
}
