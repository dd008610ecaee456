import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { UserRow } from '@/components/UserRow';
import { getProfileQueryOptions } from '@/features/profile/queries';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { suspendUser } from './actions';
import { useDecision } from './useDecision';

function SuspensionForm({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const suspension = useDecision(suspendUser);

  return (
    <View className="gap-1">
      <UserRow user={user} />
      <Text color="foreground-muted" className="pb-4">
        {t('moderation.suspension.message')}
      </Text>
      <Button
        label={t('moderation.suspension.confirm')}
        variant="danger"
        onPress={() => closeSheet(() => suspension.mutate(user.id))}
      />
      <Button label={t('common.cancel')} variant="ghost" onPress={() => closeSheet()} />
    </View>
  );
}

export function SuspendSheet({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getProfileQueryOptions(userId));

  return (
    <Sheet title={t('moderation.suspension.title')}>
      <QueryView query={query} skeleton={<RowListSkeleton image="avatar" rowCount={4} />}>
        {(user) => <SuspensionForm user={user} />}
      </QueryView>
    </Sheet>
  );
}
