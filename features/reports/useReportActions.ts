import { router } from 'expo-router';

import type { MenuAction } from '@/components/ActionMenu';
import { showToast } from '@/components/showToast';
import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import type { CurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

export type ReportTarget = Pick<Schemas['NewReport'], 'targetType' | 'targetId'>;

/** Returns a menu's Report action, or no action for the target's own author. */
export function useReportActions(target: ReportTarget, authorId: string | undefined): MenuAction[] {
  const { t } = useTranslation();
  const user = useCurrentUser();

  function openReportSheet(reporter: CurrentUser) {
    // A visitor may sign in as the author.
    if (reporter.id === authorId) showToast({ message: t('reports.errors.own_target_reported') });
    else router.push(`/sheets/report/${target.targetType}/${target.targetId}`);
  }

  if (user && user.id === authorId) return [];
  return [
    {
      icon: 'flag-outline',
      label: t('reports.action'),
      onPress: () => requireSignIn(openReportSheet),
    },
  ];
}
