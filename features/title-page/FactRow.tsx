import { View } from 'react-native';

import type { LabeledAction } from '@/components/LabeledAction';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';

/** Each value is a link. Renders nothing when `values` is empty. */
export function FactRow({ label, values }: { label: string; values: LabeledAction[] }) {
  const isLargeText = useIsLargeText();

  if (values.length === 0) {
    return null;
  }
  return (
    <View className={`gap-x-gutter border-t border-divider ${isLargeText ? '' : 'flex-row'}`}>
      <Text color="foreground-subtle" className={isLargeText ? 'pt-3' : 'max-w-[50%] py-3'}>
        {label}
      </Text>
      <View className={`flex-row flex-wrap gap-x-1 ${isLargeText ? '' : 'flex-1 justify-end'}`}>
        {values.map((value, index) => (
          <Touchable
            key={index}
            role="link"
            aria-label={value.label}
            onPress={value.onPress}
            className="min-w-touch max-w-full py-3"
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
