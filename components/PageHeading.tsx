import { View } from 'react-native';

import { Text } from './Text';

type PageHeadingProps = {
  title: string;
  overline?: string;
  subtitle?: string;
};

export function PageHeading({ title, overline, subtitle }: PageHeadingProps) {
  return (
    <View className="gap-1 pb-2">
      {overline ? <Text variant="overline">{overline}</Text> : null}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? <Text color="foreground-subtle">{subtitle}</Text> : null}
    </View>
  );
}
