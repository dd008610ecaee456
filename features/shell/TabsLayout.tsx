import { Redirect, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { memo, useState } from 'react';

import { getOnboardingHref } from '@/features/onboarding/onboardingStore';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

/** `TabsLayout` renders on every change of the pathname, which must not render the tabs too. */
const TabNavigator = memo(function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.routeName} name={tab.routeName} />
      ))}
    </Tabs>
  );
});

export function TabsLayout() {
  const pathname = usePathname();
  // Decided once and only for Home, so onboarding interrupts neither a deep link nor an action.
  const [onboardingHref] = useState(() => (pathname === '/' ? getOnboardingHref() : null));

  return onboardingHref ? <Redirect href={onboardingHref} /> : <TabNavigator />;
}
