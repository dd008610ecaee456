import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/showToast';
import { writeCreatedList } from '@/features/lists/listCache';
import { listKeys } from '@/features/lists/queries';
import { getListName } from '@/features/lists/systemLists';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function CopyListButton({ list }: { list: Schemas['List'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Kept until a success, so that a retry after a lost response makes no second copy.
  const [copyId, setCopyId] = useState(() => randomUUID());

  const copying = useOnlineMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/lists/{id}/copy', {
          params: { path: { id: list.id } },
          body: { id: copyId, name: getListName(list, t) },
        }),
      ),
    onSuccess: async (copy) => {
      // A read that started before the copy, as at sign-in, would leave it out.
      await queryClient.cancelQueries({ queryKey: listKeys.own });
      writeCreatedList(copy);
      void queryClient.invalidateQueries({ queryKey: listKeys.own });

      setCopyId(randomUUID());
      playSuccessHaptic();
      showToast({ message: t('customLists.copy.done') });
      if (navigation.isFocused()) router.push(`/lists/${copy.id}`);
    },
  });

  return (
    <Button
      size="small"
      variant="secondary"
      icon="copy-outline"
      label={t('customLists.copy.action')}
      isLoading={copying.isPending}
      onPress={() => copying.mutate()}
    />
  );
}
