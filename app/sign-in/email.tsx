import { useLocalSearchParams } from 'expo-router';

import { EmailScreen } from '@/features/auth/EmailScreen';
import type { SignInOrigin } from '@/features/auth/signInNavigation';

export default function EmailRoute() {
  const { origin } = useLocalSearchParams<{ origin?: SignInOrigin }>();
  return <EmailScreen origin={origin} />;
}
