import { Text } from './Text';

const BRAND_NAME = 'Platea';

const SIZES = {
  small: { fontSize: 32, lineHeight: 40, letterSpacing: -0.6, paddingTop: 6 },
  large: { fontSize: 54, lineHeight: 62, letterSpacing: -1.2, paddingTop: 6 },
} as const;

export function Wordmark({ size = 'small' }: { size?: keyof typeof SIZES }) {
  return (
    <Text
      role="heading"
      aria-label={BRAND_NAME}
      allowFontScaling={false}
      weight="serifSemibold"
      style={SIZES[size]}
    >
      {BRAND_NAME}
      <Text allowFontScaling={false} weight="serifSemibold" color="accent" style={SIZES[size]}>
        .
      </Text>
    </Text>
  );
}
