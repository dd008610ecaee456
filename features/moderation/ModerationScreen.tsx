import { useState } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabSelector } from '@/components/TabSelector';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CaseQueue } from './CaseQueue';
import { DecisionList } from './DecisionList';
import { StaffGuard } from './StaffGuard';
import { TitleQueue } from './TitleQueue';

const TAB_NAMES = ['cases', 'titles', 'suspensions', 'decisions'] as const;
type TabName = (typeof TAB_NAMES)[number];

function TabContent({ tabName }: { tabName: TabName }) {
  if (tabName === 'cases') return <CaseQueue />;
  if (tabName === 'titles') return <TitleQueue />;
  return <DecisionList key={tabName} collection={tabName} />;
}

export function ModerationScreen() {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<TabName>('cases');
  const tabs = TAB_NAMES.map((value) => ({ value, label: t(`moderation.${value}.tab`) }));

  return (
    <StaffGuard>
      <ScreenLayout header={<ScreenHeader title={t('moderation.heading')} />}>
        <TabSelector tabs={tabs} value={tabName} onChange={setTabName} />
        <TabContent tabName={tabName} />
      </ScreenLayout>
    </StaffGuard>
  );
}
