import { Stack } from 'expo-router';

// Keeps the hub below a list that is opened from a link.
export const unstable_settings = { anchor: 'index' };

export default function ListsLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
