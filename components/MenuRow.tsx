import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type MenuRowProps = Omit<TouchableProps, 'children' | 'className'> & {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron; `null` removes it. */
  accessory?: ReactNode;
};

export function MenuRow({
  label,
  icon,
  description,
  value,
  isDestructive = false,
  accessory,
  ...touchableProps
}: MenuRowProps) {
  const isValueBelowLabel = useIsLargeText();
  const hasChevron = accessory === undefined && !isDestructive;

  return (
    <Touchable
      className={`min-h-14 flex-row items-center gap-3.5 py-2 ${touchableProps.disabled ? 'opacity-40' : ''}`}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'foreground-muted'} />}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </Text>
        {description ? <Text variant="metadata">{description}</Text> : null}
        {value && isValueBelowLabel ? <Text variant="metadata">{value}</Text> : null}
      </View>
      {value && !isValueBelowLabel ? (
        <Text variant="metadata" className="max-w-32 text-right">
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="foreground-subtle" /> : accessory}
    </Touchable>
  );
}
