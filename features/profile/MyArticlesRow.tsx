import { router } from 'expo-router';

import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function MyArticlesRow() {
  const { t } = useTranslation();

  return (
    <>
      <MenuRow
        icon="document-text-outline"
        label={t('myWriting.heading')}
        value={t('myWriting.tabs.draft')}
        onPress={() => router.push('/my-articles')}
      />
      <Divider />
    </>
  );
}
