import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { discardImport } from './actions';

interface DiscardImportButtonProps {
  importId: string;
  variant: 'primary' | 'ghost';
}

export function DiscardImportButton({ importId, variant }: DiscardImportButtonProps) {
  const { t } = useTranslation();
  const discard = useOnlineMutation({
    mutationFn: () => discardImport(importId),
    onSuccess: () => router.dismissTo('/import'),
  });

  return (
    <Button
      variant={variant}
      label={t('imports.chooseAnotherFile')}
      isLoading={discard.isPending}
      onPress={() => discard.mutate()}
    />
  );
}
