import { Notice } from '@/components/Notice';
import { useTranslation } from '@/lib/i18n/useTranslation';

type HiddenNoticeProps = { content: { isHidden: boolean }; className?: string };

/** Tells the author that moderation has hidden `content`. Renders nothing for other content. */
export function HiddenNotice({ content, className }: HiddenNoticeProps) {
  const { t } = useTranslation();

  if (!content.isHidden) return null;
  return (
    <Notice
      tone="accent"
      icon="eye-off-outline"
      message={t('contents.hiddenNotice')}
      className={className}
    />
  );
}
