import { showToast } from '@/components/showToast';
import { translate } from '@/lib/i18n/translate';
import type { MutationDefinition } from '@/lib/offline/mutationDefinition';
import { enqueueMutation } from '@/lib/offline/mutationQueue';

/** Queues an edit, and tells the user when the device cannot store it. Never rejects. */
export function saveEdit<Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  return enqueueMutation(definition, payload).catch((error: unknown) => {
    console.warn(`failed to enqueue kind=${definition.kind}`, error);
    showToast({ message: translate('sync.saveFailed') });
  });
}
