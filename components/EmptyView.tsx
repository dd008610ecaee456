import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { PosterStack } from './PosterStack';
import { Text } from './Text';

type EmptyViewProps = {
  /** Omit to draw blank poster frames. */
  icon?: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
};

export function EmptyView({ icon, title, message, action, secondaryAction }: EmptyViewProps) {
  return (
    <View className="grow items-center justify-center gap-4 py-6">
      {icon ? (
        <View className="h-20 w-20 items-center justify-center rounded-full border border-divider bg-surface-raised">
          <Icon name={icon} size={34} color="foreground-muted" />
        </View>
      ) : (
        <PosterStack titles={[]} />
      )}
      <View className="w-full max-w-80 gap-2">
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        <Text color="foreground-muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          className="min-w-56 max-w-full"
        />
      )}
      {secondaryAction && (
        <Button
          variant="link"
          size="small"
          label={secondaryAction.label}
          onPress={() => secondaryAction.onPress()}
          className="-mt-2 max-w-full"
        />
      )}
    </View>
  );
}
