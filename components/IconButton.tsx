import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  surface: { className: 'bg-control', color: 'foreground' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  overlay: { className: 'border border-outline bg-scrim', color: 'foreground' },
  plain: { className: '', color: 'foreground-muted' },
} as const;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers; not drawn. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color = VARIANTS[variant].color,
  disabled,
  className = '',
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={`h-touch w-touch items-center justify-center ${disabled ? 'opacity-40' : ''} ${className}`}
      {...touchableProps}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${VARIANTS[variant].className}`}
      >
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}
