import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { DiscoverySwitch } from './DiscoverySwitch';
import { PhoneNumberSheet } from './PhoneNumberSheet';
import { discoverySettingsQueryOptions, saveDiscoverySettings } from './queries';

/** The opt-in to being found by contacts, and the optional phone number. */
export function DiscoverySettings() {
  const { t } = useTranslation();
  const query = useQuery(discoverySettingsQueryOptions);
  const mutation = useOnlineMutation({
    mutationFn: saveDiscoverySettings,
    scope: { id: 'discovery' },
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [phoneText, setPhoneText] = useState('');

  return (
    <QueryView isInline query={query} skeleton={<RowListSkeleton image={null} rowCount={2} />}>
      {({ isDiscoverable, hasPhoneNumber }) => (
        <View>
          <DiscoverySwitch
            value={mutation.isPending ? mutation.variables.isDiscoverable : isDiscoverable}
            onChange={(value) => mutation.mutate({ isDiscoverable: value })}
          />
          {isDiscoverable && (
            <>
              <Divider className="mt-1" />
              <MenuRow
                label={t('friends.phone.label')}
                value={t(hasPhoneNumber ? 'friends.phone.added' : 'friends.phone.optional')}
                disabled={mutation.isPending}
                onPress={() => setIsSheetOpen(true)}
              />
            </>
          )}
          {isSheetOpen && (
            <PhoneNumberSheet
              hasPhoneNumber={hasPhoneNumber}
              text={phoneText}
              onChangeText={setPhoneText}
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}
