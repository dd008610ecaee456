import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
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

  return (
    <View className="flex-row items-center gap-gap">
      <Container className="min-h-touch flex-1 flex-row items-center gap-gap py-2" {...pressProps}>
        <UserAvatar user={user} size={avatarSize} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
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
