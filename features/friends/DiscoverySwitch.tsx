import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

type DiscoverySwitchProps = { value: boolean; onChange: (isDiscoverable: boolean) => void };

export function DiscoverySwitch(props: DiscoverySwitchProps) {
  const { t } = useTranslation();

  return (
    <SwitchRow
      label={t('friends.discovery.label')}
      description={t('friends.discovery.description')}
      {...props}
    />
  );
}
