import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { getTintColor } from './getTintColor';
import { Icon, type IconName } from './Icon';

type IconCircleProps = { icon: IconName; diameter: number; color?: ColorName };

export function IconCircle({ icon, diameter, color = 'foreground-muted' }: IconCircleProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: getTintColor(color) }}
    >
      <Icon name={icon} size={diameter / 2} color={color} />
    </View>
  );
}
