import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { updateImportOptions } from './actions';
import { DiscardImportButton } from './DiscardImportButton';
import { MAX_UNPACKED_MEGABYTES } from './fileLimits';

const DATE_ORDERS = ['day-first', 'month-first'] as const;

interface FailureStepProps {
  importId: string;
  failure: Schemas['ImportFailure'];
}

function DateOrderButtons({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const update = useOnlineMutation({
    mutationFn: (options: Schemas['ImportOptions']) => updateImportOptions(importId, options),
  });

  return DATE_ORDERS.map((dateOrder) => (
    <Button
      key={dateOrder}
      variant="secondary"
      label={t(`imports.dateOrder.${dateOrder}`)}
      isLoading={update.isPending && update.variables?.dateOrder === dateOrder}
      onPress={() => update.mutate({ dateOrder })}
      className="mb-1"
    />
  ));
}

export function FailureStep({ importId, failure }: FailureStepProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { code, fileName = '', lineNumber = '', value = '' } = failure;
  const needsDateOrder = code === 'ambiguous_dates';

  const footer = (
    <>
      {needsDateOrder && <DateOrderButtons importId={importId} />}
      <DiscardImportButton importId={importId} variant={needsDateOrder ? 'ghost' : 'primary'} />
    </>
  );

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />} footer={footer}>
      <EmptyView
        icon={needsDateOrder ? 'calendar-outline' : 'alert-circle-outline'}
        title={needsDateOrder ? t('imports.dateOrder.heading') : t('imports.failureHeading')}
        message={t(`imports.failures.${code}`, {
          fileName,
          lineNumber,
          value,
          megabytes: MAX_UNPACKED_MEGABYTES,
          maxRowCount: formatNumber(LIMITS.importFile.maxRowCount),
        })}
      />
    </ScreenLayout>
  );
}
