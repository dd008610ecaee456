import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { LANGUAGE_OPTIONS } from './languageOptions';

export function SettingsMenu() {
  const { t, locale } = useTranslation();
  const user = useCurrentUser();

  return (
    <View>
      <Divider />
      <MenuRow
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_OPTIONS.find((option) => option.value === locale)?.label}
        onPress={() => router.push('/sheets/language')}
      />
      {user && (
        <>
          <Divider />
          <MenuRow
            icon="log-out-outline"
            label={t('settings.signOut.action')}
            isDestructive
            onPress={() => router.push('/sheets/sign-out')}
          />
        </>
      )}
    </View>
  );
}
