import { View } from 'react-native';

import type { LabeledAction } from '@/components/LabeledAction';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** Each value is a link. Renders nothing when `values` is empty. */
export function FactRow({ label, values }: { label: string; values: LabeledAction[] }) {
  if (values.length === 0) {
    return null;
  }
  return (
    <View className="flex-row gap-gutter border-t border-divider">
      <Text color="foreground-subtle" className="max-w-[50%] py-3">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap justify-end gap-x-1">
        {values.map((value, index) => (
          <Touchable
            key={index}
            role="link"
            aria-label={value.label}
            onPress={value.onPress}
            className="min-w-touch py-3 max-w-full"
          >
            <Text weight="medium" className="text-right">
              {index < values.length - 1 ? `${value.label},` : value.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
