import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An accent-colored action without side padding, so that it aligns with adjacent text. */
export function TextButton({ label, onPress }: LabeledAction) {
  return (
    <Touchable onPress={onPress} className="min-h-touch min-w-touch items-center justify-center">
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}
