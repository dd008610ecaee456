import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import type { IconName } from '@/components/Icon';
import { PageHeading } from '@/components/PageHeading';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { NotificationsVisitorView } from './NotificationsVisitorView';
import { PushPermissionNotice } from './PushPermissionNotice';
import { preferencesQueryOptions } from './queries';

type PreferenceOption = { type: Schemas['NotificationType']; icon: IconName };

const PREFERENCE_OPTIONS: PreferenceOption[] = [
  { type: 'like', icon: 'heart-outline' },
  { type: 'comment', icon: 'chatbubble-outline' },
  { type: 'reply', icon: 'arrow-undo-outline' },
  { type: 'follow', icon: 'person-add-outline' },
  { type: 'communityPost', icon: 'people-outline' },
];

function PreferenceRow({ type, icon, isEnabled }: PreferenceOption & { isEnabled: boolean }) {
  const { t } = useTranslation();
  const mutation = useOnlineMutation({
    mutationFn: (value: boolean) =>
      unwrapResponse(api.PATCH('/me/notification-preferences', { body: { [type]: value } })),
    // Mutations of one scope run in series, so the last response holds every change.
    scope: { id: 'notification-preferences' },
    onSuccess: (preferences) =>
      queryClient.setQueryData(preferencesQueryOptions.queryKey, preferences),
  });

  return (
    <SwitchRow
      icon={icon}
      label={t(`notifications.settings.${type}.label`)}
      description={t(`notifications.settings.${type}.description`)}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={mutation.mutate}
    />
  );
}

function PreferencesSkeleton() {
  return PREFERENCE_OPTIONS.map(({ type }) => (
    <View key={type} className="flex-row items-center gap-3.5 py-3">
      <Skeleton className="h-5 w-5 rounded-md" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-2/5 rounded-md" />
        <Skeleton className="h-3 w-4/5 rounded-md" />
      </View>
      <Skeleton className="h-6 w-11 rounded-full" />
    </View>
  ));
}

function NotificationSettings() {
  const { t } = useTranslation();
  const query = useQuery(preferencesQueryOptions);

  return (
    <>
      <PushPermissionNotice />
      <SectionTitle
        title={t('notifications.settings.activity')}
        subtitle={t('notifications.settings.hint')}
      />
      <QueryView query={query} skeleton={<PreferencesSkeleton />}>
        {(preferences) =>
          PREFERENCE_OPTIONS.map((option) => (
            <Fragment key={option.type}>
              <Divider />
              <PreferenceRow {...option} isEnabled={preferences[option.type]} />
            </Fragment>
          ))
        }
      </QueryView>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <PageHeading title={t('notifications.heading')} />
      {user ? <NotificationSettings /> : <NotificationsVisitorView />}
    </ScreenLayout>
  );
}
