import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkBackdrop } from '@/components/ArtworkBackdrop';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PosterCarousel } from '@/components/PosterCarousel';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useOwnListItems } from '@/features/lists/useOwnLists';
import { useRatingCount } from '@/features/ratings/useTitleState';
import { SettingsMenu } from '@/features/settings/SettingsMenu';
import type { CurrentUser } from '@/lib/auth/session';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileCount } from './ProfileCount';

const RECENT_TITLE_COUNT = 12;

const openWatched = () => router.push('/lists/watched', { withAnchor: true });
const openWatchlist = () => router.push('/lists/watchlist', { withAnchor: true });

export function OwnProfile({ user }: { user: CurrentUser }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: watchedItems } = useOwnListItems(user.watchedListId);
  const { data: watchlistItems } = useOwnListItems(user.watchlistId);
  const ratingCount = useRatingCount();
  const recentTitles = (watchedItems ?? []).slice(0, RECENT_TITLE_COUNT).map((item) => item.title);
  const [latestTitle] = recentTitles;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ArtworkBackdrop path={latestTitle?.posterUrl} height={170} blurRadius={40} />
      <ScrollView contentContainerClassName="gap-4 px-gutter pb-section">
        <View className="min-h-touch">
          <OfflineBanner />
        </View>
        <View className="flex-row items-center gap-4">
          <UserAvatar user={user} size={82} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="subheading">
              {user.displayName}
            </Text>
            <Text variant="metadata" color="foreground-muted">
              @{user.handle}
            </Text>
          </View>
        </View>
        {!user.isOnboarded && (
          <Notice
            tone="accent"
            icon="sparkles-outline"
            message={t('profile.setup.message')}
            action={{
              label: t('profile.setup.action'),
              onPress: () => router.push('/onboarding/profile'),
            }}
          />
        )}
        <View className="flex-row flex-wrap gap-x-9 gap-y-2">
          <ProfileCount
            label={t('profile.counts.watched')}
            count={watchedItems?.length}
            onPress={openWatched}
          />
          <ProfileCount
            label={t('profile.counts.ratings')}
            count={watchedItems && ratingCount}
            onPress={openWatched}
          />
          <ProfileCount
            label={t('profile.counts.watchlist')}
            count={watchlistItems?.length}
            onPress={openWatchlist}
          />
        </View>
        {latestTitle && (
          <View className="pb-2">
            <SectionTitle
              title={t('profile.recentlyWatched')}
              action={{ label: t('common.seeAll'), onPress: openWatched }}
            />
            <PosterCarousel titles={recentTitles} />
          </View>
        )}
        <SettingsMenu />
      </ScrollView>
    </View>
  );
}
