import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { navigateBack } from '@/components/navigateBack';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { VisitorView } from '@/components/VisitorView';
import { useSessionUserId } from '@/lib/auth/useSessionUserId';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getCommunityQueryOptions, type Community } from './queries';

type CommunityLoaderProps = {
  communityId: string;
  /** The header title and the skeleton that show until the community has loaded. */
  title: string;
  skeleton: ReactNode;
  isOwnerOnly?: boolean;
  /** Renders a whole screen. It stays mounted after a failed refetch, so typed text is kept. */
  children: (community: Community) => ReactNode;
};

function OwnerOnlyView({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation();
  const headingProps = {
    icon: 'lock-closed-outline',
    title: t('communities.ownerOnly.title'),
  } as const;

  if (!isSignedIn) {
    return <VisitorView {...headingProps} message={t('communities.ownerOnly.visitorMessage')} />;
  }
  return (
    <EmptyView
      {...headingProps}
      message={t('communities.ownerOnly.message')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}

export function CommunityLoader({
  communityId,
  title,
  skeleton,
  isOwnerOnly = false,
  children,
}: CommunityLoaderProps) {
  const userId = useSessionUserId();
  const query = useQuery(getCommunityQueryOptions(communityId));

  if (query.data && (!isOwnerOnly || query.data.ownerId === userId)) return children(query.data);
  return (
    <ScreenLayout isScrollable header={<ScreenHeader title={title} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => <OwnerOnlyView isSignedIn={Boolean(userId)} />}
      </QueryView>
    </ScreenLayout>
  );
}
