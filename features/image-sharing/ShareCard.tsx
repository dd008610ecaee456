import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { UserRow } from '@/components/UserRow';
import { Wordmark } from '@/components/Wordmark';
import type { Schemas } from '@/lib/api/types';
import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS } from '@/lib/theme/tokens';

const AVATAR_SIZE = 36;
const GRADIENT_COLORS = [applyOpacity(COLORS.accent, 0.2), applyOpacity(COLORS.accent, 0)] as const;
const GRADIENT_LOCATIONS = [0, 0.55] as const;

export interface ShareCardProps {
  title: string;
  subtitle?: string;
  author: Schemas['UserSummary'];
  children: ReactNode;
}

/** The frame of every shared image: a heading, the content, its author and the wordmark. */
export function ShareCard({
  title,
  subtitle,
  author,
  children,
  ref,
}: ShareCardProps & { ref: Ref<View> }) {
  return (
    // Android cannot capture a view that was flattened out of the native hierarchy.
    <View ref={ref} collapsable={false} className="gap-4 bg-background px-4 pb-2 pt-5">
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View className="gap-1">
        <Text role="heading" variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="foreground-muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      <View className="border-t border-divider pt-1">
        <UserRow user={author} avatarSize={AVATAR_SIZE} trailing={<Wordmark />} />
      </View>
    </View>
  );
}
