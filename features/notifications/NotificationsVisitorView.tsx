import { VisitorView } from '@/components/VisitorView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NotificationsVisitorView() {
  const { t } = useTranslation();

  return (
    <VisitorView
      icon="notifications-outline"
      title={t('notifications.visitorTitle')}
      message={t('notifications.visitorMessage')}
    />
  );
}
