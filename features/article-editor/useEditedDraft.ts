import { useState } from 'react';

import { showToast } from '@/components/showToast';
import { useAutosave } from '@/features/drafts/useAutosave';
import { translate } from '@/lib/i18n/translate';

import type { Draft, DraftFields } from './draft';
import { saveDraftChanges } from './queuedSaves';

/** Applies changes to `storedDraft` at once, and autosaves them through the offline queue. */
export function useEditedDraft(storedDraft: Draft) {
  const [recentChanges, setRecentChanges] = useState<Partial<DraftFields>>();
  const autosave = useAutosave<DraftFields>((changes) => saveDraftChanges(storedDraft, changes));

  // Once stored, the changes are part of `storedDraft`, where another screen may edit them further.
  if (recentChanges && autosave.status === 'stored') setRecentChanges(undefined);

  function changeDraft(changes: Partial<DraftFields>): void {
    autosave.queueChanges(changes);
    setRecentChanges((previousChanges) => ({ ...previousChanges, ...changes }));
  }

  /** Stays on the screen when the device cannot store the changes, because leaving would lose them. */
  async function saveAndLeave(navigate: () => void): Promise<void> {
    if (await autosave.flushChanges()) navigate();
    else showToast({ message: translate('sync.saveFailed') });
  }

  const draft = { ...storedDraft, ...recentChanges };
  return { draft, changeDraft, saveAndLeave, autosave };
}
