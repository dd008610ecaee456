import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Replaces the root layout after a render error, so it may use none of that layout's providers. */
export function AppErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  useEffect(() => hideSplashScreen(), []);

  return (
    <ScreenLayout isScrollable>
      <EmptyView
        icon="film-outline"
        title={t('navigation.appError.title')}
        message={t('navigation.appError.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </ScreenLayout>
  );
}
