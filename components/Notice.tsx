import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useErrorAnnouncement } from './useErrorAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const TONES = {
  neutral: {
    className: 'bg-surface-raised',
    color: 'foreground-muted',
    icon: 'information-circle-outline',
  },
  accent: { className: 'bg-accent/10', color: 'accent', icon: 'information-circle-outline' },
  danger: { className: 'bg-danger/10', color: 'danger', icon: 'alert-circle-outline' },
} as const;

type NoticeProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: LabeledAction;
  className?: string;
};

export function Notice({
  message,
  tone = 'neutral',
  icon = TONES[tone].icon,
  action,
  className = '',
}: NoticeProps) {
  const messageClassName = useIsLargeText() ? 'w-full' : 'min-w-40 flex-1';
  useErrorAnnouncement(tone === 'danger' ? message : null);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-input px-3.5 ${TONES[tone].className} ${className}`}
    >
      <Icon name={icon} size={20} color={TONES[tone].color} />
      {/* A long action wraps below the message instead of narrowing it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-2 py-3.5">
        <Text variant="label" weight="regular" className={messageClassName}>
          {message}
        </Text>
        {action && (
          <View className="-my-3.5">
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
