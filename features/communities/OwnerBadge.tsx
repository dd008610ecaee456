import { Badge } from '@/components/Badge';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function OwnerBadge() {
  const { t } = useTranslation();

  return <Badge icon="shield-checkmark" color="accent" label={t('communities.owner')} />;
}
