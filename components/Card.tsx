import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS } from '@/lib/theme/tokens';

import { Touchable } from './Touchable';

const TINT_OPACITY = 0.16;

type CardProps = {
  children: ReactNode;
  tint?: 'accent' | 'success' | 'info' | 'coral' | 'violet' | 'foreground-subtle';
  onPress?: () => void;
  className?: string;
  'aria-label'?: string;
};

export function Card({ children, tint, className = '', ...containerProps }: CardProps) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      className={`overflow-hidden rounded-card border border-divider bg-surface p-3.5 ${className}`}
      {...containerProps}
    >
      {tint && (
        <LinearGradient
          colors={[applyOpacity(COLORS[tint], TINT_OPACITY), applyOpacity(COLORS[tint], 0)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
}
