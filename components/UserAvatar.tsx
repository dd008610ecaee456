import { View } from 'react-native';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;
const HUE_COUNT = 360;
const HASH_MULTIPLIER = 31;
const FONT_SIZE_RATIO = 0.36;

type UserAvatarProps = {
  /** A user, or a credited person. The hue derives from `id`, or else from `displayName`. */
  user: { displayName: string; id?: string; avatarUrl?: string | null };
  size?: number;
};

function getInitials(displayName: string): string {
  // A name without a letter or a digit, such as an emoji, gives its first character.
  const words = displayName.match(WORD_PATTERN) ?? [displayName];
  const [first = '', ...others] = words.map(([firstCharacter]) => firstCharacter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function hashToHue(text: string): number {
  return [...text].reduce(
    (hue, character) => (hue * HASH_MULTIPLIER + character.charCodeAt(0)) % HUE_COUNT,
    0,
  );
}

export function UserAvatar({ user, size = 44 }: UserAvatarProps) {
  const sizeStyle = { width: size, height: size };
  if (user.avatarUrl) {
    return (
      <RemoteImage
        path={user.avatarUrl}
        displayWidth={size}
        className="rounded-full"
        style={sizeStyle}
      />
    );
  }

  const hue = hashToHue(user.id ?? user.displayName);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ ...sizeStyle, backgroundColor: `hsl(${hue}, 36%, 25%)` }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{
          color: `hsl(${hue}, 80%, 86%)`,
          fontSize: size * FONT_SIZE_RATIO,
          lineHeight: size,
        }}
      >
        {getInitials(user.displayName)}
      </Text>
    </View>
  );
}
