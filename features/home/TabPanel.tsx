import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  selected: { zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

/** Mounts when first shown. It then stays laid out, so that its list keeps its scroll offset. */
export function TabPanel({ isSelected, children }: PropsWithChildren<{ isSelected: boolean }>) {
  const [isMounted, setIsMounted] = useState(false);
  // Home lies below any screen that a deep link opens, and must not delay that screen.
  useFocusEffect(
    useCallback(() => {
      if (isSelected) setIsMounted(true);
    }, [isSelected]),
  );

  if (!isMounted) return null;
  return (
    <View
      role="tabpanel"
      aria-hidden={!isSelected}
      collapsable={false}
      className="absolute inset-0 px-gutter"
      style={isSelected ? styles.selected : styles.hidden}
    >
      {children}
    </View>
  );
}
