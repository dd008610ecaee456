import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { showToast } from '@/components/showToast';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { requestSignInCode } from './account';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: () => {
      restartCountdown();
      onResent();
      showToast({ message: t('auth.code.resent') });
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  if (remainingSeconds > 0) {
    return (
      <Text color="foreground-subtle" hasTabularDigits className="py-3.5 text-center">
        {t('auth.code.resendCountdown', { count: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t('auth.code.resend')}
      variant="link"
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate()}
    />
  );
}
