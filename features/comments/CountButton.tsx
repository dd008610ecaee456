import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useFormatter } from '@/lib/i18n/useFormatter';

export const COUNT_ICON_SIZES = { small: 18, large: 24 };

export type CountButtonSize = keyof typeof COUNT_ICON_SIZES;

type CountButtonProps = Omit<TouchableProps, 'children' | 'className'> & {
  icon: ReactNode;
  count: number;
  size: CountButtonSize;
};

/** An icon with its count beside it. A count of zero is not drawn. */
export function CountButton({ icon, count, size, ...touchableProps }: CountButtonProps) {
  const format = useFormatter();

  return (
    <Touchable
      className="min-h-touch min-w-touch flex-row items-center gap-1.5"
      {...touchableProps}
    >
      {icon}
      {count > 0 && (
        <Text
          variant={size === 'large' ? 'body' : 'metadata'}
          weight="semibold"
          color="foreground-muted"
          hasTabularDigits
        >
          {format.formatCompactNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}
