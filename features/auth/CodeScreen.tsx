import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { FormLayout } from '@/components/FormLayout';
import { PageHeading } from '@/components/PageHeading';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isTransientError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { signInWithCode } from './account';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { navigateAfterSignIn, type SignInOrigin } from './signInNavigation';

export function CodeScreen({ email, origin }: { email: string; origin?: SignInOrigin }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (completeCode: string) => signInWithCode(email, completeCode),
    onError: (error) => {
      if (!isTransientError(error)) {
        setCode('');
      }
    },
  });
  const isVerifying = verification.isPending || verification.isSuccess;
  const isCodeRejected = verification.isError && !isTransientError(verification.error);

  function submitCode(completeCode: string) {
    // A callback passed to `mutate` is skipped if the user has left this screen.
    verification.mutate(completeCode, {
      onSuccess: (user) => {
        playSuccessHaptic();
        navigateAfterSignIn(user, origin);
      },
    });
  }

  function changeCode(nextCode: string) {
    if (isVerifying) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === LIMITS.signInCode.length) {
      submitCode(nextCode);
    }
  }

  return (
    <FormLayout
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.code.submit')}
          disabled={code.length < LIMITS.signInCode.length}
          isLoading={isVerifying}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageHeading title={t('auth.code.title')} subtitle={t('auth.code.subtitle', { email })} />
      <CodeField code={code} isInvalid={isCodeRejected} onChange={changeCode} />
      <RequestErrorNotice error={verification.error} onRetry={() => submitCode(code)} />
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </FormLayout>
  );
}
