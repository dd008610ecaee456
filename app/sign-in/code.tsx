import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeScreen } from '@/features/auth/CodeScreen';
import type { SignInOrigin } from '@/features/auth/signInNavigation';

export default function CodeRoute() {
  const { email, origin } = useLocalSearchParams<{ email?: string; origin?: SignInOrigin }>();
  return email ? <CodeScreen email={email} origin={origin} /> : <Redirect href="/sign-in/email" />;
}
