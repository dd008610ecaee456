import { useMutation, useQuery } from '@tanstack/react-query';
import { Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { requestSignInCode, signInWithCode } from '@/features/auth/account';
import { navigateAfterSignIn } from '@/features/auth/signInNavigation';

import { fetchLatestMail, fetchMail, fetchTestLogins } from './devApi';

/** Runs the real sign-in flow, reading the code from the dev server's mailbox. */
async function signInAsTestUser(email: string): Promise<void> {
  await requestSignInCode(email);
  const { code } = await fetchMail(email);
  navigateAfterSignIn(await signInWithCode(email, code));
}

export function DevPanel({ onClose }: { onClose: () => void }) {
  const loginsQuery = useQuery({ queryKey: ['logins'], queryFn: fetchTestLogins });
  const { data: mail } = useQuery({ queryKey: ['mail'], queryFn: fetchLatestMail, gcTime: 0 });
  const signIn = useMutation({ mutationFn: signInAsTestUser, onSuccess: onClose });
  const error = signIn.error ?? loginsQuery.failureReason;

  return (
    <Modal transparent statusBarTranslucent aria-label="Developer panel" onRequestClose={onClose}>
      <View className="flex-1 justify-center bg-scrim p-gutter">
        <View className="gap-1 rounded-card border border-outline bg-surface p-gutter">
          <Text variant="overline">Latest sign-in code</Text>
          <Text variant="heading" selectable hasTabularDigits>
            {mail?.code ?? 'None yet'}
          </Text>
          <Text variant="metadata" className="pb-gap">
            {mail?.email}
          </Text>
          <Divider />
          <Text variant="overline" className="pt-gap">
            Test logins
          </Text>
          {loginsQuery.data?.items.map(({ email, description }) => (
            <MenuRow
              key={email}
              label={email}
              description={description}
              disabled={signIn.isPending}
              onPress={() => signIn.mutate(email)}
            />
          ))}
          {error && <Notice tone="danger" message={error.message} />}
          <Button label="Close" variant="secondary" className="mt-2" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
