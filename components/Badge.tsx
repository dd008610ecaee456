import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { getTintColor } from './getTintColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; icon?: IconName; color?: ColorName };

export function Badge({ label, icon, color = 'foreground' }: BadgeProps) {
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: getTintColor(color) }}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="metadata" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
