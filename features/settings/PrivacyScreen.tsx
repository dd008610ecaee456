import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { PageHeading } from '@/components/PageHeading';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { SwitchRow } from '@/components/SwitchRow';
import { VisitorView } from '@/components/VisitorView';
import { DiscoverySettings } from '@/features/friends/DiscoverySettings';
import { updateListMutation } from '@/features/lists/mutations';
import { getListName } from '@/features/lists/systemLists';
import { useOwnLists } from '@/features/lists/useOwnLists';
import { saveEdit } from '@/features/mutations/saveEdit';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

function SystemListSwitches() {
  const { t } = useTranslation();
  const query = useOwnLists();

  return (
    <QueryView isInline query={query} skeleton={<RowListSkeleton image={null} rowCount={2} />}>
      {(lists) =>
        lists
          .filter((list) => list.isSystem)
          .map((list) => (
            <SwitchRow
              key={list.id}
              icon={list.isPublic ? 'globe-outline' : 'lock-closed-outline'}
              label={getListName(list, t)}
              description={t(
                list.isPublic ? 'settings.privacy.publicList' : 'settings.privacy.privateList',
              )}
              value={list.isPublic}
              onChange={(isPublic) =>
                saveEdit(updateListMutation, { listId: list.id, changes: { isPublic } })
              }
            />
          ))
      }
    </QueryView>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      {user ? (
        <View className="gap-gap">
          <PageHeading title={t('settings.privacy.heading')} />
          <Notice icon="shield-checkmark-outline" message={t('settings.privacy.summary')} />
          <View>
            <SectionTitle title={t('settings.privacy.lists')} />
            <SystemListSwitches />
          </View>
          <View>
            <SectionTitle title={t('settings.privacy.contacts')} />
            <DiscoverySettings />
          </View>
        </View>
      ) : (
        <VisitorView
          icon="lock-closed-outline"
          title={t('settings.privacy.heading')}
          message={t('settings.privacy.visitorMessage')}
        />
      )}
    </ScreenLayout>
  );
}
