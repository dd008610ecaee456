import { router } from 'expo-router';

import { EmptyView } from '@/components/EmptyView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout isScrollable>
      <EmptyView
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.notFound.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </ScreenLayout>
  );
}
