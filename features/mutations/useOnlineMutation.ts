import { onlineManager, useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { showToast } from '@/components/showToast';
import { isUnauthorizedError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { sessionStore } from '@/lib/auth/session';
import { translate } from '@/lib/i18n/translate';

/**
 * `useMutation` for a write that needs a connection, such as publish, comment or follow. `mutate`
 * asks a visitor to sign in first, runs again after a 401 and sign-in, and shows any other error in
 * a toast. Pass `options.onError` to show those errors elsewhere, such as beside a field.
 */
export function useOnlineMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
) {
  const mutation = useMutation({
    ...options,
    onError: (error, variables, ...context) => {
      if (isUnauthorizedError(error)) return resubmitAfterSignIn(variables);
      if (options.onError) return options.onError(error, variables, ...context);
      return showToast({ message: getErrorMessage(error) });
    },
  });

  function submitMutation(variables: Variables): void {
    if (onlineManager.isOnline()) requireSignIn(() => mutation.mutate(variables));
    else showToast({ message: translate('sync.errors.network_error') });
  }

  function resubmitAfterSignIn(variables: Variables): void {
    const refusedUserId = sessionStore.getState().user?.id;
    requireSignIn((user) => {
      // Another account may sign in at the prompt, and must not inherit this user's write.
      if (user.id === refusedUserId) mutation.mutate(variables);
    });
  }

  // `mutateAsync` is left out: its promise could not wait for a sign-in that may never happen.
  const { mutateAsync, ...result } = mutation;
  return { ...result, mutate: submitMutation };
}
