export { AppErrorScreen as ErrorBoundary } from '@/features/shell/AppErrorScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// Keeps the tabs below a screen that a deep link opened, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
