import { Stack } from 'expo-router';

/** One entry of the root stack, so that publishing closes every step at once. */
export default function WriteLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
