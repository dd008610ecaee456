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

/** Sits a third of the way down the free space, where a keyboard leaves its text visible. */
export function EmptyView({ icon, title, message, action, secondaryAction }: EmptyViewProps) {
  return (
    <View className="grow items-center gap-4 py-2">
      <View className="grow" />
      {icon ? (
        <View className="h-20 w-20 items-center justify-center rounded-full border border-divider bg-surface-raised">
          <Icon name={icon} size={34} color="foreground-muted" />
        </View>
      ) : (
        <PosterStack titles={[]} />
      )}
      <View className="w-full items-center gap-2">
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        <Text color="foreground-muted" className="max-w-72 text-center">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          className="mt-1 min-w-64 max-w-full"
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
      <View className="grow-[2]" />
    </View>
  );
}
