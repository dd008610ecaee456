import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { navigateBack } from '@/components/navigateBack';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useSessionUserId } from '@/lib/auth/useSessionUserId';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunitySkeleton } from './CommunityCard';
import { getCommunityQueryOptions, type Community } from './queries';

type CommunityLoaderProps = {
  communityId: string;
  isOwnerOnly?: boolean;
  /** Renders a whole screen. It stays mounted after a failed refetch, so typed text is kept. */
  children: (community: Community) => ReactNode;
};

export function CommunityLoader({
  communityId,
  isOwnerOnly = false,
  children,
}: CommunityLoaderProps) {
  const { t } = useTranslation();
  const userId = useSessionUserId();
  const query = useQuery(getCommunityQueryOptions(communityId));

  if (query.data && (!isOwnerOnly || query.data.ownerId === userId)) return children(query.data);
  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <QueryView query={query} skeleton={<CommunitySkeleton />}>
        {() => (
          <EmptyView
            icon="lock-closed-outline"
            title={t('communities.ownerOnly.title')}
            message={t('communities.ownerOnly.message')}
            action={{ label: t('common.goBack'), onPress: navigateBack }}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
