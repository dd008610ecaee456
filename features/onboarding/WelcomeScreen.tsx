import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { PosterWall } from '@/components/PosterWall';
import { RadioRow } from '@/components/RadioRow';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { LANGUAGE_OPTIONS } from '@/features/settings/languageOptions';
import { setLocale } from '@/lib/i18n/localeStore';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS } from '@/lib/theme/tokens';

import { exitOnboarding } from './onboardingStore';

/** On a short screen, the wordmark reaches above the poster wall's own fade. */
const SCRIM_COLORS = [
  applyOpacity(COLORS.background, 0),
  applyOpacity(COLORS.background, 0.6),
  applyOpacity(COLORS.background, 0.7),
] as const;

export function WelcomeScreen() {
  const { t, locale } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow" bounces={false}>
      <View className="grow justify-end" style={{ paddingTop: insets.top }}>
        <PosterWall />
        <View className="px-gutter pb-gutter pt-10">
          <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
          <Wordmark size="large" />
          <Text variant="rowTitle" weight="regular" color="foreground-muted" className="max-w-72">
            {t('onboarding.welcome.tagline')}
          </Text>
        </View>
      </View>
      <View role="radiogroup" aria-label={t('settings.language')} className="px-gutter">
        {LANGUAGE_OPTIONS.map(({ value, label, detail }) => (
          <Fragment key={value}>
            <Divider />
            <RadioRow
              label={label}
              detail={detail}
              isSelected={value === locale}
              onPress={() => setLocale(value)}
            />
          </Fragment>
        ))}
      </View>
      <ScreenFooter>
        <Button
          label={t('auth.continueWithEmail')}
          onPress={() => router.push({ pathname: '/sign-in/email', params: { origin: 'welcome' } })}
        />
        <Button label={t('onboarding.welcome.browse')} variant="ghost" onPress={exitOnboarding} />
      </ScreenFooter>
    </ScrollView>
  );
}
