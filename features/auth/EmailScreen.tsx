import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { PageHeading } from '@/components/PageHeading';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SignUpConsent } from '@/features/legal/SignUpConsent';
import { ApiError } from '@/lib/api/ApiError';
import { takePendingAction } from '@/lib/auth/requireSignIn';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { requestSignInCode } from './account';
import type { SignInOrigin } from './signInNavigation';

/** Catches typing errors before a request. The server has the complete rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/;

export function EmailScreen({ origin }: { origin?: SignInOrigin }) {
  const { t } = useTranslation();
  const [emailText, setEmailText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const codeRequest = useMutation({ mutationFn: requestSignInCode });
  const { error } = codeRequest;
  const isRejected = error instanceof ApiError && error.code === 'invalid_request';

  // An abandoned sign-in must not leave its action for a later one to run.
  useEffect(() => {
    return () => {
      takePendingAction();
    };
  }, []);

  function changeEmail(text: string) {
    setEmailText(text);
    setIsInvalid(false);
    codeRequest.reset();
  }

  function submitEmail() {
    const email = emailText.trim().toLowerCase();
    if (!EMAIL_PATTERN.test(email)) {
      setIsInvalid(true);
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(email, {
        onSuccess: () => router.push({ pathname: '/sign-in/code', params: { email, origin } }),
      });
    }
  }

  return (
    <FormLayout
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <PageHeading title={t('auth.email.title')} subtitle={t('auth.email.subtitle')} />
      <FormField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        hint={t('auth.email.hint')}
        error={isInvalid || isRejected ? t('auth.email.invalid') : null}
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      {!isRejected && <RequestErrorNotice error={error} onRetry={submitEmail} />}
      <SignUpConsent />
    </FormLayout>
  );
}
