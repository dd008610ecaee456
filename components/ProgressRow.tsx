import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type ProgressRowProps = Omit<ComponentProps<typeof ProgressBar>, 'className'> & {
  /** A minimum width here aligns the bars of adjacent rows. */
  labelClassName?: string;
};

/** A `ProgressBar` that also draws its label, below the bar if both do not fit on one line. */
export function ProgressRow({ labelClassName = '', ...barProps }: ProgressRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 gap-y-1">
      <ProgressBar className="w-24 grow" {...barProps} />
      <Text
        aria-hidden
        hasTabularDigits
        variant="metadata"
        className={`shrink text-right ${labelClassName}`}
      >
        {barProps.label}
      </Text>
    </View>
  );
}
