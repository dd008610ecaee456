import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SectionTitle } from '@/components/SectionTitle';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileRow } from './ProfileRow';
import { suggestedUsersQueryOptions } from './queries';

/** A section of users to follow. Renders nothing when there is nobody to suggest. */
export function SuggestedUsers({ maxCount = 10 }: { maxCount?: number }) {
  const { t } = useTranslation();
  const query = useQuery(suggestedUsersQueryOptions);

  if (query.data?.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('follows.suggested')} />
      <QueryView
        isInline
        query={query}
        skeleton={<RowListSkeleton image="avatar" rowCount={maxCount} />}
      >
        {(users) =>
          users
            .slice(0, maxCount)
            .map((user) => (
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
