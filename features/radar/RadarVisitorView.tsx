import { VisitorView } from '@/components/VisitorView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function RadarVisitorView() {
  const { t } = useTranslation();

  return (
    <VisitorView
      icon="aperture-outline"
      title={t('radar.visitorTitle')}
      message={t('radar.visitorMessage')}
    />
  );
}
