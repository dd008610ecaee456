import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

/** Gives its buttons equal widths, and stacks them when large text would break their labels. */
export function ButtonRow({ children }: PropsWithChildren) {
  const widthClassName = useIsLargeText() ? 'w-full' : 'flex-1';

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (button) => (
        <View className={widthClassName}>{button}</View>
      ))}
    </View>
  );
}
