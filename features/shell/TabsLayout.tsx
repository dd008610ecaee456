import { Redirect, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';

import { getOnboardingHref } from '@/features/onboarding/onboardingStore';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabsLayout() {
  const pathname = usePathname();
  // Decided once and only for Home, so onboarding interrupts neither a deep link nor an action.
  const [onboardingHref] = useState(() => (pathname === '/' ? getOnboardingHref() : null));

  if (onboardingHref) {
    return <Redirect href={onboardingHref} />;
  }
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.routeName} name={tab.routeName} />
      ))}
    </Tabs>
  );
}
