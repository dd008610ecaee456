import { DarkTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';

import { COLORS } from '@/lib/theme/tokens';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.foreground,
    border: COLORS.divider,
    notification: COLORS.like,
  },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 would start the Back swipe anywhere, including on a slide across the rating stars.
  fullScreenGestureEnabled: false,
};

/** A sheet draws its own backdrop and animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootStack() {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('sheets/') ? SHEET_OPTIONS : SCREEN_OPTIONS
        }
      />
    </ThemeProvider>
  );
}
