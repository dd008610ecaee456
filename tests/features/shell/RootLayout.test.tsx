import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as rootLayout from '@/app/_layout';
import { resetNavigation } from '@/components/resetNavigation';
import { onboardingStore } from '@/features/onboarding/onboardingStore';
import { ProfileSetupScreen } from '@/features/onboarding/ProfileSetupScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { TABS } from '@/features/shell/tabs';
import { TabsLayout } from '@/features/shell/TabsLayout';
import type { CurrentUser } from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { renderRoutes } from '@/tests/support/renderScreen';

function launchApp(user?: CurrentUser, TabScreen = () => null) {
  const routes = {
    _layout: rootLayout,
    '(tabs)/_layout': TabsLayout,
    ...Object.fromEntries(TABS.map((tab) => [`(tabs)/${tab.routeName}`, TabScreen])),
    welcome: WelcomeScreen,
    'onboarding/profile': ProfileSetupScreen,
  };
  return renderRoutes({ routes, user });
}

beforeEach(() => {
  onboardingStore.setState(onboardingStore.getInitialState());
});

it('translates the welcome screen as soon as a language is selected', async () => {
  await launchApp();

  fireEvent.press(await screen.findByText('Português'));

  expect(screen.getByRole('button', { name: 'Continuar com e-mail' })).toBeVisible();
});

it('opens Home for a visitor who skips the welcome screen', async () => {
  await launchApp();

  fireEvent.press(await screen.findByText('Browse without an account'));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('lets a new user postpone the profile step that opens at launch', async () => {
  await launchApp(createCurrentUser({ isOnboarded: false }));

  fireEvent.press(await screen.findByText('Later'));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it.each([true, false])(
  'leaves no screen to go back to after a reset when isOnboarded is %s',
  async (isOnboarded) => {
    await launchApp(createCurrentUser({ isOnboarded }));
    await screen.findByText(isOnboarded ? 'Home' : 'Later');
    await act(async () => router.push('/welcome'));

    await act(async () => resetNavigation('/lists'));

    expect(await screen.findByRole('tab', { name: 'Lists' })).toBeSelected();
    expect(router.canDismiss()).toBe(false);
  },
);

it('opens the tab that is pressed', async () => {
  await launchApp(createCurrentUser());

  fireEvent.press(await screen.findByRole('tab', { name: 'Explore' }));

  expect(screen).toHavePathname('/explore');
});

it('shows the error screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await launchApp(createCurrentUser(), () => {
    throw new Error('render failed');
  });

  expect(await screen.findByText('Something went wrong')).toBeVisible();
  consoleError.mockRestore();
});
