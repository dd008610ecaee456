import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isUnavailableError } from '@/lib/api/ApiError';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useIsOnline } from '@/lib/api/useIsOnline';

import { ErrorView } from './ErrorView';
import { Notice } from './Notice';
import { OfflineView } from './OfflineView';
import { UnavailableView } from './UnavailableView';

/** The part of a TanStack Query result that selects a screen state. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
};

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** For one section of a screen: the offline and error states take a single row. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Cached data stays on screen after a failed refetch, unless the server has withdrawn it. */
export function QueryView<Data>({
  query,
  skeleton,
  isInline = false,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isUnavailableError(query.error)) {
    return <UnavailableView />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return isInline ? (
      <Notice icon="cloud-offline-outline" message={t('common.offlineTitle')} className="my-2" />
    ) : (
      <OfflineView />
    );
  }
  if (query.error) {
    return <ErrorView isInline={isInline} error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    <View className="grow">
      {/* An accessible parent would hide the text and buttons in `skeleton` from screen readers. */}
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="absolute inset-0"
      />
      {skeleton}
    </View>
  );
}
