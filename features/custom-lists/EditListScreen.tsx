import { Redirect } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { updateListMutation } from '@/features/lists/mutations';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { enqueueMutation } from '@/lib/offline/mutationQueue';

import { ListForm } from './ListForm';
import { createFormValues, getChangedFields } from './listFormValues';
import { useOwnCustomList } from './useOwnCustomList';

async function saveChangedFields(list: Schemas['List'], fields: Schemas['NewList']): Promise<void> {
  const changes = getChangedFields(list, fields);
  if (Object.keys(changes).length > 0) {
    await enqueueMutation(updateListMutation, { listId: list.id, changes });
  }
}

export function EditListScreen({ listId }: { listId: string }) {
  const { t } = useTranslation();
  // A snapshot, so that an edit arriving from another device does not count as this form's change.
  const [list] = useState(useOwnCustomList(listId));

  if (!list) return <Redirect href={`/lists/${listId}`} />;
  return (
    <ListForm
      heading={t('customLists.form.editHeading')}
      submitLabel={t('common.save')}
      initialValues={createFormValues(list)}
      onSubmit={(fields) => saveChangedFields(list, fields)}
      onSaved={navigateBack}
    />
  );
}
