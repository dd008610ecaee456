import type { PropsWithChildren } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { VisitorView } from '@/components/VisitorView';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Shows a visitor the invitation to sign in instead of the import screen in `children`. */
export function ImportSignInGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (user) return children;
  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <VisitorView
        icon="cloud-upload-outline"
        title={t('imports.heading')}
        message={t('imports.visitorMessage')}
      />
    </ScreenLayout>
  );
}
