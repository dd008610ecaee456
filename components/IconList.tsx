import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

type IconListProps = { items: readonly { icon: IconName; color?: ColorName; text: string }[] };

/** Short statements, each beside a round icon. */
export function IconList({ items }: IconListProps) {
  return (
    <View className="gap-gap">
      {items.map(({ icon, color, text }) => (
        <View key={text} className="flex-row items-center gap-gap">
          <IconCircle icon={icon} diameter={36} color={color} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
