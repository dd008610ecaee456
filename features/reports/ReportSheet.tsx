import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Notice } from '@/components/Notice';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { showToast } from '@/components/showToast';
import { Text } from '@/components/Text';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { ReportTarget } from './useReportActions';

type Reason = Schemas['ReportReason'];

const REASONS: Reason[] = ['spam', 'spoiler', 'abuse', 'other'];

function ReportForm({ target }: { target: ReportTarget }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const isOnline = useIsOnline();
  const [selectedReason, setSelectedReason] = useState<Reason>();
  const submission = useOnlineMutation({
    mutationFn: (reason: Reason) =>
      unwrapResponse(api.POST('/reports', { body: { ...target, reason } })),
    onSuccess: () => {
      playSuccessHaptic();
      showToast({ message: t('reports.done') });
      closeSheet();
    },
  });

  return (
    <View className="gap-gap">
      <Text color="foreground-muted">{t('reports.message')}</Text>
      <View role="radiogroup" aria-label={t('reports.title')}>
        {REASONS.map((reason, index) => (
          <Fragment key={reason}>
            {index > 0 && <Divider />}
            <RadioRow
              label={t(`reports.reasons.${reason}`)}
              description={t(`reports.reasonDescriptions.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          </Fragment>
        ))}
      </View>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('reports.offline')} />}
      <Button
        label={t('reports.submit')}
        disabled={!selectedReason || !isOnline}
        isLoading={submission.isPending || submission.isSuccess}
        onPress={() => selectedReason && submission.mutate(selectedReason)}
      />
    </View>
  );
}

export function ReportSheet({ target }: { target: ReportTarget }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('reports.title')}>
      <ReportForm target={target} />
    </Sheet>
  );
}
