import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconListProps = { items: readonly { icon: IconName; color?: ColorName; text: string }[] };

/** Short statements, each beside a round icon. */
export function IconList({ items }: IconListProps) {
  return (
    <View className="gap-gap">
      {items.map(({ icon, color = 'foreground-muted', text }) => (
        <View key={text} className="flex-row items-center gap-gap">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-control">
            <Icon name={icon} size={18} color={color} />
          </View>
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
