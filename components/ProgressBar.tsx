import { View } from 'react-native';

import { COLORS, type ColorName } from '@/lib/theme/tokens';

const MAX_PERCENT = 100;

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** Read by screen readers; not drawn. */
  label: string;
  color?: ColorName;
  className?: string;
};

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  className = '',
}: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * MAX_PERCENT);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_PERCENT}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-track ${className}`}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
