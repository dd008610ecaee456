import { Notice } from '@/components/Notice';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { usePushPermission } from './usePushPermission';

/** Says whether this device gets push messages, with the action that changes it. */
export function PushPermissionNotice() {
  const { t } = useTranslation();
  const { push } = useDeviceAdapters();
  const { permission, requestPermission } = usePushPermission();
  const actions = {
    undetermined: { label: t('notifications.push.enable'), onPress: requestPermission },
    denied: {
      label: t('notifications.push.openSettings'),
      onPress: () => void push.openSettings(),
    },
    granted: undefined,
    unsupported: undefined,
  };

  if (!permission) return null;
  return (
    <Notice
      icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
      message={t(`notifications.push.${permission}`)}
      action={actions[permission]}
      className="my-2"
    />
  );
}
