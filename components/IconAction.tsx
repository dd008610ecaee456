import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon above its label. Siblings in a row share the width equally. */
export function IconAction({ icon, label, onPress }: LabeledAction & { icon: IconName }) {
  return (
    <Touchable onPress={onPress} className="min-h-touch flex-1 items-center gap-1 py-1">
      <Icon name={icon} />
      <Text variant="metadata" color="foreground-muted" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
