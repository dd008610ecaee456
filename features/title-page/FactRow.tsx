import { View } from 'react-native';

import { Text } from '@/components/Text';

/** Renders nothing when `values` is empty. */
export function FactRow({ label, values }: { label: string; values: string[] }) {
  if (values.length === 0) {
    return null;
  }
  return (
    <View accessible className="flex-row gap-gutter border-t border-divider py-3">
      <Text color="foreground-subtle" className="max-w-[50%]">
        {label}
      </Text>
      <Text weight="medium" className="flex-1 text-right">
        {values.join(', ')}
      </Text>
    </View>
  );
}
