import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { SearchPanel } from '@/features/search/SearchPanel';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ExploreSections } from './ExploreSections';

export function ExploreScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<TabHeader title={t('search.exploreHeading')} />}>
      <SearchPanel>
        <ExploreSections />
      </SearchPanel>
    </ScreenLayout>
  );
}
