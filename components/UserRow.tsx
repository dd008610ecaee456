import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { UserAvatar } from './UserAvatar';

type UserRowProps = {
  user: ComponentProps<typeof UserAvatar>['user'] & { handle?: string };
  /** Defaults to the handle. */
  subtitle?: string | null;
  avatarSize?: number;
  /** Outside the row's touch target, so it may contain a button. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function UserRow({
  user,
  subtitle = user.handle && `@${user.handle}`,
  avatarSize,
  trailing,
  ...pressProps
}: UserRowProps) {
  const Container = pressProps.onPress ? Touchable : View;
  // Large text wraps a wide `trailing` below the name, which it would otherwise truncate.
  const widthClassName = useIsLargeText() ? 'min-w-56' : '';

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-gap">
      <Container
        className={`min-h-touch flex-1 flex-row items-center gap-gap py-2 ${widthClassName}`}
        {...pressProps}
      >
        <UserAvatar user={user} size={avatarSize} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {user.displayName}
          </Text>
          {subtitle ? (
            <Text variant="metadata" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </Container>
      {trailing}
    </View>
  );
}
