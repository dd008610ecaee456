import { View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useFormatter } from '@/lib/i18n/useFormatter';

interface CountTableProps {
  title: string;
  /** Rows with a count of 0 are left out. */
  rows: { label: string; count: number }[];
}

export function CountTable({ title, rows }: CountTableProps) {
  const { formatNumber } = useFormatter();

  return (
    <View>
      <SectionTitle title={title} />
      {rows
        .filter(({ count }) => count > 0)
        .map(({ label, count }) => (
          <View key={label} accessible className="flex-row gap-gap border-b border-divider py-2.5">
            <Text color="foreground-muted" className="flex-1">
              {label}
            </Text>
            <Text weight="semibold" hasTabularDigits>
              {formatNumber(count)}
            </Text>
          </View>
        ))}
    </View>
  );
}
