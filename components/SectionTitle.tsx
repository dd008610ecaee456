import { View } from 'react-native';

import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { TextButton } from './TextButton';

type SectionTitleProps = {
  title: string;
  subtitle?: string;
  action?: LabeledAction;
};

export function SectionTitle({ title, subtitle, action }: SectionTitleProps) {
  return (
    <View className="min-h-touch flex-row items-center gap-gap">
      <View className="flex-1 py-2.5">
        <Text role="heading" variant="section">
          {title}
        </Text>
        {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}
