import { Text } from '@/components/Text';

const MAX_TWO_DIGIT_POSITION = 99;

export function RankNumber({ position }: { position: number }) {
  return (
    <Text
      variant={position > MAX_TWO_DIGIT_POSITION ? 'label' : 'section'}
      weight="extrabold"
      color={position === 1 ? 'accent' : 'foreground-subtle'}
      hasTabularDigits
      className="min-w-7 text-center"
    >
      {position}
    </Text>
  );
}
