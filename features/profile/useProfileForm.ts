import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { ApiError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import { countCharacters } from '@/lib/text/countCharacters';

import { normalizeHandle, suggestHandle } from './handles';
import { useHandleStatus } from './useHandleStatus';

type Names = { displayName: string; handle: string };

interface ProfileFormOptions {
  /** Omit for a new profile, whose handle follows its name until the handle is edited. */
  initialNames?: Names;
  /** False while one of the screen's own fields has an error. */
  areOtherFieldsValid?: boolean;
  saveProfile: (names: Names) => Promise<void>;
}

/** The state of `NameFields`, and the request that saves them. */
export function useProfileForm({
  initialNames,
  areOtherFieldsValid = true,
  saveProfile,
}: ProfileFormOptions) {
  const [displayName, setDisplayName] = useState(initialNames?.displayName ?? '');
  const [typedHandle, setTypedHandle] = useState(initialNames?.handle);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, error, variables, isPending, isSuccess } = useOnlineMutation({
    mutationFn: saveProfile,
    // Replaces the toast, and uncovers the error in the form.
    onError: () => Keyboard.dismiss(),
  });

  const handleText = typedHandle ?? suggestHandle(displayName);
  const handle = normalizeHandle(handleText);
  const checkedStatus = useHandleStatus(handle, initialNames?.handle);
  // Another user can take the handle between the availability check and the save.
  const isHandleConflict = error instanceof ApiError && error.code === 'handle_taken';
  const handleStatus = isHandleConflict && variables?.handle === handle ? 'taken' : checkedStatus;
  const nameLength = countCharacters(displayName);
  const isNameValid =
    nameLength >= LIMITS.displayName.minLength && nameLength <= LIMITS.displayName.maxLength;
  const isHandleValid = handleStatus !== 'invalid' && handleStatus !== 'taken';

  function submitForm() {
    setHasSubmitted(true);
    if (isNameValid && isHandleValid && areOtherFieldsValid && !isPending)
      mutate({ displayName, handle });
  }

  return {
    displayName,
    setDisplayName,
    isNameValid,
    handleText,
    setTypedHandle,
    handle,
    handleStatus,
    hasSubmitted,
    submitForm,
    isSaving: isPending,
    isSaved: isSuccess,
    requestError: isHandleConflict ? null : error,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
