import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { TABS } from './tabs';

const LABEL_STYLE = { fontSize: 10.5, lineHeight: 14, letterSpacing: -0.1 };
/** As in the system tab bars, labels barely scale, because they share one row. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // Nested stacks and `useScrollToTop` listen for this event.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName && !event.defaultPrevented) {
      playSelectionHaptic();
      navigation.navigate(routeName);
    }
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-background px-1.5"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'foreground-subtle';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            className="min-h-button grow items-center justify-center gap-0.5 pb-1 pt-2"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              className="min-w-touch text-center"
              style={LABEL_STYLE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
