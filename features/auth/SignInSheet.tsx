import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconList } from '@/components/IconList';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { takePendingAction } from '@/lib/auth/requireSignIn';
import { useTranslation } from '@/lib/i18n/useTranslation';

const BENEFITS = [
  { icon: 'star', color: 'accent', textKey: 'auth.prompt.benefits.rate' },
  { icon: 'checkmark-circle', color: 'success', textKey: 'auth.prompt.benefits.track' },
  { icon: 'bookmark', color: 'info', textKey: 'auth.prompt.benefits.plan' },
] as const;

function DismissButton() {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  return <Button label={t('auth.prompt.notNow')} variant="ghost" onPress={() => closeSheet()} />;
}

export function SignInSheet() {
  const { t } = useTranslation();
  const hasContinuedRef = useRef(false);

  // Unmounting covers every way to dismiss the sheet, including Android's Back button.
  useEffect(() => {
    return () => {
      if (!hasContinuedRef.current) {
        takePendingAction();
      }
    };
  }, []);

  function continueWithEmail() {
    hasContinuedRef.current = true;
    router.replace({ pathname: '/sign-in/email', params: { origin: 'prompt' } });
  }

  return (
    <Sheet
      title={t('auth.prompt.title')}
      footer={
        <>
          <Button label={t('auth.continueWithEmail')} onPress={continueWithEmail} />
          <DismissButton />
        </>
      }
    >
      <Text color="foreground-muted">{t('auth.prompt.message')}</Text>
      <View className="pt-gutter">
        <IconList items={BENEFITS.map(({ textKey, ...item }) => ({ ...item, text: t(textKey) }))} />
      </View>
    </Sheet>
  );
}
