import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SectionTitle } from '@/components/SectionTitle';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileRow } from './ProfileRow';
import { suggestedUsersQueryOptions } from './queries';

const MAX_USER_COUNT = 10;

type SuggestedUsersProps = {
  /** Users whom the screen already lists. */
  excludedIds?: readonly string[];
};

/** A section of users to follow. Renders nothing when there is nobody to suggest. */
export function SuggestedUsers({ excludedIds = [] }: SuggestedUsersProps) {
  const { t } = useTranslation();
  const query = useQuery({
    ...suggestedUsersQueryOptions,
    select: (users) => users.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_USER_COUNT),
  });

  if (query.data?.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('follows.suggested')} />
      <QueryView isInline query={query} skeleton={<RowListSkeleton image="avatar" />}>
        {(users) =>
          users.map((user) => (
            <ProfileRow
              key={user.id}
              user={user}
              subtitle={
                user.mutualCount > 0
                  ? t('follows.mutualCount', { count: user.mutualCount })
                  : undefined
              }
            />
          ))
        }
      </QueryView>
    </View>
  );
}
