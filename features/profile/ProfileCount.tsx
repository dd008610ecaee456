import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/lib/i18n/useFormatter';

interface ProfileCountProps {
  label: string;
  /** Undefined while loading. */
  count: number | undefined;
  onPress: () => void;
}

export function ProfileCount({ label, count, onPress }: ProfileCountProps) {
  const format = useFormatter();

  return (
    <Touchable onPress={onPress} className="min-h-touch min-w-touch">
      {count === undefined ? (
        <Skeleton className="my-1 h-[18px] w-8 rounded" />
      ) : (
        <Text variant="section" hasTabularDigits>
          {format.formatNumber(count)}
        </Text>
      )}
      <Text variant="metadata">{label}</Text>
    </Touchable>
  );
}
