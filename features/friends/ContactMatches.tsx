import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Notice } from '@/components/Notice';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { ProfileRow } from '@/features/follows/ProfileRow';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getContactMatchQueryOptions } from './queries';

const CARD_ICONS = {
  idle: 'people',
  denied: 'lock-closed',
  complete: 'paper-plane',
  limited: 'time',
} as const;

function ContactsCard({
  state,
  children,
}: {
  state: keyof typeof CARD_ICONS;
  children: ReactNode;
}) {
  const { t } = useTranslation();

  return (
    <Card tint="accent">
      <View aria-live="polite" className="gap-gap p-1">
        <View className="flex-row items-center gap-gap">
          <IconCircle icon={CARD_ICONS[state]} diameter={44} color="accent" />
          <Text role="heading" variant="section" className="flex-1">
            {t(`friends.contacts.${state}.title`)}
          </Text>
        </View>
        <Text color="foreground-muted">{t(`friends.contacts.${state}.message`)}</Text>
        <View className="gap-2 pt-1">{children}</View>
      </View>
    </Card>
  );
}

/** Explains the contacts check, runs it on request and shows its result. */
export function ContactMatches({ onInvite }: { onInvite: () => void }) {
  const { t } = useTranslation();
  const { addressBook } = useDeviceAdapters();
  const {
    data: result,
    error,
    isFetching,
    refetch,
  } = useQuery(getContactMatchQueryOptions(addressBook));
  const checkContacts = () => void refetch();
  const recheckAction = { label: t('friends.contacts.recheck'), onPress: checkContacts };

  if (!result || error || isFetching) {
    return (
      <ContactsCard state="idle">
        {!isFetching && <RequestErrorNotice error={error} onRetry={checkContacts} />}
        <Button
          label={t('friends.contacts.check')}
          isLoading={isFetching}
          onPress={checkContacts}
        />
      </ContactsCard>
    );
  }
  if (result.users.length === 0) {
    return (
      <ContactsCard state={result.status}>
        <Button icon="share-outline" label={t('friends.invite.share')} onPress={onInvite} />
        {result.status === 'denied' && (
          <Button
            variant="secondary"
            label={t('friends.contacts.openSettings')}
            onPress={() => void addressBook.openSettings()}
          />
        )}
        <Button variant="ghost" size="small" {...recheckAction} />
      </ContactsCard>
    );
  }
  return (
    <View testID="contact-matches">
      <SectionTitle
        title={t('friends.contacts.matches')}
        subtitle={t('friends.contacts.matchesHint')}
        action={recheckAction}
      />
      {result.users.map((user) => (
        <ProfileRow key={user.id} user={user} />
      ))}
      {result.status === 'limited' && (
        <Notice message={t('friends.contacts.limited.message')} className="mt-2" />
      )}
    </View>
  );
}
