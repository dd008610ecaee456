import { IconButton } from '@/components/IconButton';
import { useShareLink } from '@/components/useShareLink';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ShareTitleButton({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();

  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      variant="overlay"
      onPress={() => shareLink(`/titles/${title.id}`, title.name)}
    />
  );
}
