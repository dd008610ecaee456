import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

/** An icon above its label. Siblings in a row share the width equally. */
export function IconAction({ icon, label, onPress }: LabeledAction & { icon: IconName }) {
  const widthClassName = useIsLargeText() ? 'w-full' : 'flex-1';

  return (
    <Touchable
      onPress={onPress}
      className={`min-h-touch items-center gap-1 py-1 ${widthClassName}`}
    >
      <Icon name={icon} />
      <Text variant="metadata" color="foreground-muted" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
