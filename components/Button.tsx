import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'border-transparent bg-accent', color: 'on-accent' },
  secondary: { className: 'border-outline bg-control', color: 'foreground' },
  outline: { className: 'border-outline', color: 'foreground' },
  overlay: { className: 'border-outline bg-scrim', color: 'foreground' },
  ghost: { className: 'border-transparent', color: 'foreground-muted' },
  link: { className: 'border-transparent', color: 'accent' },
  danger: { className: 'border-danger/40 bg-danger/15', color: 'danger' },
  success: { className: 'border-success/40 bg-success/15', color: 'success' },
  info: { className: 'border-info/40 bg-info/15', color: 'info' },
} as const;

const SIZES = {
  large: { className: 'min-h-button px-3', textVariant: 'rowTitle', iconSize: 19 },
  small: { className: 'min-h-9 px-3.5', textVariant: 'label', iconSize: 16 },
} as const;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  className = '',
  ...touchableProps
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      className={`min-h-touch justify-center ${className}`}
      {...touchableProps}
    >
      <View
        className={`justify-center rounded-full border py-1 ${variantClassName} ${sizeClassName} ${disabled ? 'opacity-40' : ''}`}
      >
        {/* The label stays mounted while loading, so the button keeps its width. */}
        <View
          className={`flex-row items-center justify-center gap-1.5 ${isLoading ? 'opacity-0' : ''}`}
        >
          {icon && <Icon name={icon} size={iconSize} color={color} />}
          <Text
            variant={textVariant}
            color={color}
            weight={variant === 'primary' ? 'bold' : 'semibold'}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <View aria-hidden className="absolute inset-0 items-center justify-center">
            <ActivityIndicator color={COLORS[color]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
