import { useShareLink } from '@/components/useShareLink';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function useShareProfile({ id, displayName, handle }: Schemas['UserSummary']): () => void {
  const { t } = useTranslation();
  const shareLink = useShareLink();

  return () => shareLink(`/users/${id}`, t('profile.shareMessage', { name: displayName, handle }));
}
