import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { resolveMediaUrl } from '@/lib/api/mediaUrls';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

const VIDEO_STYLE = { width: '100%', height: '100%' } as const;

type VideoPlayerProps = {
  /** A server-relative media path or an absolute URL. */
  path: string;
  /** Sets the size. */
  className: string;
  shouldAutoplay?: boolean;
  /** True while the player is out of view on a focused screen. */
  isHidden?: boolean;
  /** Replaces the default message, which blames the connection. */
  errorMessage?: string;
};

/** Plays with the platform's controls, and pauses whenever it is off screen. */
export function VideoPlayer({
  path,
  className,
  shouldAutoplay = true,
  isHidden = false,
  errorMessage,
}: VideoPlayerProps) {
  const { t } = useTranslation();
  const isOnScreen = useIsFocused() && !isHidden;
  const url = resolveMediaUrl(path);
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (shouldAutoplay) player.play();
  }, [shouldAutoplay, player]);

  useEffect(() => {
    if (!isOnScreen) player.pause();
  }, [isOnScreen, player]);

  async function reloadVideo() {
    await player.replaceAsync(url);
    player.play();
  }

  return (
    <View className={`overflow-hidden bg-black ${className}`}>
      <VideoView player={player} style={VIDEO_STYLE} />
      {status === 'loading' && (
        <View className="pointer-events-none absolute inset-0 justify-center">
          <ActivityIndicator aria-label={t('common.loading')} color={COLORS.foreground} />
        </View>
      )}
      {status === 'error' && (
        <View
          role="alert"
          className="absolute inset-0 items-center justify-center gap-2 bg-surface px-gutter"
        >
          <Text color="foreground-muted" className="text-center">
            {errorMessage ?? t('common.playbackFailed')}
          </Text>
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="small"
            onPress={() => void reloadVideo()}
          />
        </View>
      )}
    </View>
  );
}
