import { useEffect, useRef } from 'react';

import { queryClient } from '@/lib/api/queryClient';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useLocale } from '@/lib/i18n/localeStore';

async function refetchAllQueries(): Promise<void> {
  // Invalidation alone does not restart a first read, which was sent with the previous headers.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/**
 * Refetches after a sign-in, sign-out or language switch. Query keys hold neither the user nor the
 * locale, so the cached language stays readable until the new one arrives.
 */
export function useViewerChangeRefetch(): void {
  const userId = useCurrentUser()?.id;
  const locale = useLocale();
  const previousViewerRef = useRef({ userId, locale });

  useEffect(() => {
    const previousViewer = previousViewerRef.current;
    if (previousViewer.userId === userId && previousViewer.locale === locale) return;

    previousViewerRef.current = { userId, locale };
    void refetchAllQueries();
  }, [userId, locale]);
}
