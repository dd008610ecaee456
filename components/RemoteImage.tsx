import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { resolveImageUrl } from '@/lib/api/mediaUrls';
import { COLORS } from '@/lib/theme/tokens';

const FADE_DURATION_MS = 200;

type RemoteImageProps = Pick<ImageProps, 'blurRadius' | 'contentFit' | 'onLoad'> & {
  /** A server-relative media path. While it is undefined, only `placeholderColor` shows. */
  path: string | undefined;
  /** The approximate drawn width in points, which selects the file to download. */
  displayWidth: number;
  placeholderColor?: string;
  /** Omit for a decorative image. */
  label?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
};

/** Changes `retryCount` when the connection returns after `handleError`, as expo-image never retries. */
function useReconnectRetry() {
  const [{ retryCount, hasFailed }, setState] = useState({ retryCount: 0, hasFailed: false });

  useEffect(() => {
    if (!hasFailed) return undefined;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) setState({ retryCount: retryCount + 1, hasFailed: false });
    });
  }, [retryCount, hasFailed]);

  return { retryCount, handleError: () => setState({ retryCount, hasFailed: true }) };
}

export function RemoteImage({
  path,
  displayWidth,
  placeholderColor = COLORS['surface-raised'],
  label = '',
  className = '',
  style,
  children,
  ...imageProps
}: RemoteImageProps) {
  const { retryCount, handleError } = useReconnectRetry();

  return (
    <View
      className={`overflow-hidden ${className}`}
      style={[{ backgroundColor: placeholderColor }, style]}
    >
      <Image
        key={retryCount}
        source={path ? { uri: resolveImageUrl(path, displayWidth) } : null}
        accessible={label !== ''}
        accessibilityLabel={label}
        recyclingKey={path}
        cachePolicy="memory-disk"
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
        onError={handleError}
        {...imageProps}
      />
      {children}
    </View>
  );
}
