import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/device/haptics';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RadioRowProps = {
  label: string;
  /** Follows `label` on the same line, or wraps below it. */
  detail?: string;
  /** A line of its own below `label`. */
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

export function RadioRow({ label, detail, description, isSelected, onPress }: RadioRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className="min-h-button flex-row items-center gap-gap py-2"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="rowTitle">{label}</Text>
        {detail ? <Text variant="metadata">{detail}</Text> : null}
        {description ? (
          <Text variant="metadata" className="w-full">
            {description}
          </Text>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}
