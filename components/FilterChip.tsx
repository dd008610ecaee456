import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type FilterChipProps = Omit<TouchableProps, 'children' | 'className'> & {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When set, the chip is announced as a checkbox; otherwise as a button. */
  isSelected?: boolean;
};

export function FilterChip({
  label,
  icon,
  trailingIcon,
  isSelected,
  ...touchableProps
}: FilterChipProps) {
  const color = isSelected ? 'accent' : 'foreground';
  const colorClassName = isSelected ? 'border-accent/60 bg-accent/15' : 'border-outline';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      className="min-h-touch min-w-touch justify-center"
      {...touchableProps}
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-2 ${colorClassName}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="metadata" weight="semibold" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={13} color={color} />}
      </View>
    </Touchable>
  );
}
