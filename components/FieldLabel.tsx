import { Text } from './Text';

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="metadata" weight="semibold" color="foreground-muted">
      {children}
    </Text>
  );
}
