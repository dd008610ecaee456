import { Switch, View } from 'react-native';

import { playToggleHaptic } from '@/lib/device/haptics';
import { COLORS } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_COLORS = { false: COLORS.track, true: COLORS.accent };

type SwitchRowProps = {
  label: string;
  icon?: IconName;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, icon, description, value, onChange, disabled }: SwitchRowProps) {
  function toggleValue() {
    playToggleHaptic();
    onChange(!value);
  }

  return (
    <View className="flex-row items-center gap-3.5">
      {/* Extends the touch target; screen readers operate the switch itself. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={toggleValue}
        className="min-h-14 flex-1 flex-row items-center gap-3.5 py-2"
      >
        {icon && <Icon name={icon} color="foreground-muted" />}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{label}</Text>
          {description ? <Text variant="metadata">{description}</Text> : null}
        </View>
      </Touchable>
      <View>
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          onValueChange={toggleValue}
          trackColor={TRACK_COLORS}
          thumbColor={COLORS.foreground}
          ios_backgroundColor={COLORS.track}
        />
      </View>
    </View>
  );
}
