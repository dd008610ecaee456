import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

type TabHeaderProps = {
  title: string | ReactElement;
  actions?: ReactNode;
};

/** The bar of a screen without a Back button: a large heading and its actions. */
export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <View className="px-gutter">
      <View className="min-h-header flex-row items-center gap-2">
        <View className="flex-1">
          {typeof title === 'string' ? (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View className="-mr-0.5 flex-row items-center gap-1">{actions}</View>
      </View>
      <OfflineBanner className="mb-3" />
    </View>
  );
}
