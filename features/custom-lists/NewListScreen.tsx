import { randomUUID } from 'expo-crypto';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/showToast';
import { saveListItem } from '@/features/lists/actions';
import { createListMutation } from '@/features/lists/mutations';
import type { Schemas } from '@/lib/api/types';
import { sessionStore } from '@/lib/auth/session';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { enqueueMutation } from '@/lib/offline/mutationQueue';
import { useOpenedTitle } from '@/lib/titles/openedTitles';

import { ListForm } from './ListForm';
import { createFormValues } from './listFormValues';
import { parseTemplate } from './templates';

interface NewListScreenProps {
  template?: string;
  /** An opened title that the new list starts with. The screen then returns to where it was opened. */
  titleId?: string;
}

export function NewListScreen({ template, titleId = '' }: NewListScreenProps) {
  const { t } = useTranslation();
  const [listId] = useState(() => randomUUID());
  const firstTitle = useOpenedTitle(titleId);

  async function createList(fields: Schemas['NewList']) {
    await enqueueMutation(createListMutation, { listId, fields });
    if (!firstTitle) return;

    saveListItem(listId, firstTitle);
    showToast({ message: t('customLists.membership.added', { list: fields.name }) });
  }

  // The stored user outlives an expired token, so a 401 does not discard the form.
  if (!sessionStore.getState().user) return <Redirect href="/lists" />;
  return (
    <ListForm
      heading={t('customLists.newList')}
      submitLabel={t('customLists.form.create')}
      initialValues={createFormValues({ template: parseTemplate(template) })}
      onSubmit={createList}
      onSaved={firstTitle ? navigateBack : () => router.replace(`/lists/${listId}`)}
    />
  );
}
