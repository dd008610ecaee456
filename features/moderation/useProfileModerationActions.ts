import { router } from 'expo-router';

import type { MenuAction } from '@/components/ActionMenu';
import { useReportActions } from '@/features/reports/useReportActions';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Returns Report for another user's profile, and Suspend too if the viewer is staff. */
export function useProfileModerationActions({ id }: { id: string }): MenuAction[] {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const reportActions = useReportActions({ targetType: 'profile', targetId: id }, id);

  if (viewer?.role !== 'staff' || viewer.id === id) return reportActions;
  return [
    ...reportActions,
    {
      icon: 'person-remove-outline',
      label: t('moderation.suspension.action'),
      isDestructive: true,
      onPress: () => router.push(`/sheets/suspend/${id}`),
    },
  ];
}
