import { useFormatter } from '@/lib/i18n/useFormatter';

import { Text } from './Text';

export function CharacterCounter({ count, maxCount }: { count: number; maxCount: number }) {
  const format = useFormatter();

  return (
    <Text
      variant="metadata"
      hasTabularDigits
      color={count > maxCount ? 'danger' : 'foreground-subtle'}
    >
      {`${format.formatNumber(count)} / ${format.formatNumber(maxCount)}`}
    </Text>
  );
}
