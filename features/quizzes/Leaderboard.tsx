import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Text } from '@/components/Text';
import { UserRow } from '@/components/UserRow';
import { openProfile } from '@/features/profile/profileNavigation';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getLeaderboardQueryOptions } from './queries';
import { useDurationLabel } from './useDurationLabel';

const HIGHLIGHTED_RANK_COUNT = 3;
const AVATAR_SIZE = 38;

interface LeaderboardRowProps {
  entry: Schemas['QuizLeaderboardEntry'];
  /** Defaults to the handle. */
  subtitle?: string;
}

function LeaderboardRow({ entry, subtitle }: LeaderboardRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const durationLabel = useDurationLabel(entry.durationMs);

  return (
    <View className="flex-row items-center gap-2.5">
      <Text
        hasTabularDigits
        variant="rowTitle"
        weight="extrabold"
        color={entry.rank <= HIGHLIGHTED_RANK_COUNT ? 'accent' : 'foreground-muted'}
        className="min-w-6 text-center"
      >
        {formatNumber(entry.rank)}
      </Text>
      <View className="flex-1">
        <UserRow
          user={entry.user}
          subtitle={subtitle}
          avatarSize={AVATAR_SIZE}
          trailing={
            <View accessible className="items-end">
              <Text hasTabularDigits variant="rowTitle" weight="bold">
                {t('quizzes.points', { score: entry.score })}
              </Text>
              <Text hasTabularDigits variant="metadata">
                {durationLabel}
              </Text>
            </View>
          }
          onPress={() => openProfile(entry.user)}
        />
      </View>
    </View>
  );
}

export function Leaderboard({ quizId }: { quizId: string }) {
  const { t } = useTranslation();
  const leaderboardQuery = useQuery(getLeaderboardQueryOptions(quizId));

  return (
    <View className="grow pt-1">
      <QueryView query={leaderboardQuery} skeleton={<RowListSkeleton image="avatar" />}>
        {({ topEntries }) =>
          topEntries.length === 0 ? (
            <EmptyView
              icon="trophy-outline"
              title={t('quizzes.emptyLeaderboardTitle')}
              message={t('quizzes.emptyLeaderboardMessage')}
            />
          ) : (
            topEntries.map((entry) => <LeaderboardRow key={entry.user.id} entry={entry} />)
          )
        }
      </QueryView>
    </View>
  );
}

/** The viewer's row, for a screen's footer. Renders nothing until they have finished an attempt. */
export function OwnRank({ quizId }: { quizId: string }) {
  const { t } = useTranslation();
  const { data: leaderboard } = useQuery(getLeaderboardQueryOptions(quizId));

  if (!leaderboard?.viewerEntry) return null;
  return (
    <View
      testID="own-rank"
      className="mb-2 rounded-panel border border-accent/40 bg-surface pl-2.5 pr-3.5"
    >
      <LeaderboardRow entry={leaderboard.viewerEntry} subtitle={t('quizzes.ownBest')} />
    </View>
  );
}
