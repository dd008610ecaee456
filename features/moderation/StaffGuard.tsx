import type { ReactNode } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { navigateBack } from '@/components/navigateBack';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { VisitorView } from '@/components/VisitorView';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Renders the screen in `children` for staff, and an explanation for everyone else. */
export function StaffGuard({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (user?.role === 'staff') return children;
  const viewProps = {
    icon: 'shield-outline',
    title: t('moderation.staffOnly.title'),
    message: t('moderation.staffOnly.message'),
  } as const;

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      {user ? (
        <EmptyView {...viewProps} action={{ label: t('common.goBack'), onPress: navigateBack }} />
      ) : (
        <VisitorView {...viewProps} />
      )}
    </ScreenLayout>
  );
}
