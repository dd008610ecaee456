import { View } from 'react-native';

import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useIsLargeText } from './useIsLargeText';

type SectionTitleProps = {
  title: string;
  subtitle?: string;
  action?: LabeledAction;
};

export function SectionTitle({ title, subtitle, action }: SectionTitleProps) {
  const titleClassName = useIsLargeText() ? 'w-full' : 'flex-1';

  return (
    <View className="min-h-touch flex-row flex-wrap items-center gap-x-gap">
      <View className={`py-2.5 ${titleClassName}`}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}
