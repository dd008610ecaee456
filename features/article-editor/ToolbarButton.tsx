import type { TextStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { FONT_FAMILIES } from '@/lib/theme/tokens';

const GLYPH_STYLE: TextStyle = { fontFamily: FONT_FAMILIES.medium, fontSize: 18, lineHeight: 40 };

/** Ionicons has no text formatting icons, so those tools show a sample of their format. */
const TOOL_SYMBOLS = {
  bold: { glyph: 'B', style: { fontFamily: FONT_FAMILIES.extrabold } },
  italic: { glyph: 'I', style: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 21, top: 2 } },
  underline: { glyph: 'U', style: { textDecorationLine: 'underline' } },
  strikethrough: { glyph: 'S', style: { textDecorationLine: 'line-through' } },
  h2: { glyph: 'Aa', style: {} },
  h3: { glyph: 'Aa', style: { fontSize: 13 } },
  blockquote: {
    glyph: '”',
    style: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 34, top: 9 },
  },
  ol: { glyph: '1.', style: {} },
  ul: 'list-outline',
  link: 'link-outline',
  image: 'image-outline',
  titleCard: 'film-outline',
  spoiler: 'eye-off-outline',
  divider: 'remove-outline',
  undo: 'arrow-undo-outline',
  redo: 'arrow-redo-outline',
  more: 'chevron-forward',
  previous: 'chevron-back',
} satisfies Record<string, IconName | { glyph: string; style: TextStyle }>;

interface ToolbarButtonProps {
  tool: keyof typeof TOOL_SYMBOLS;
  /** When set, the button is announced as a switch. */
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ToolbarButton({ tool, isActive, disabled, onPress }: ToolbarButtonProps) {
  const { t } = useTranslation();
  const symbol = TOOL_SYMBOLS[tool];
  const color = isActive ? 'accent' : 'foreground';

  function handlePress() {
    playToggleHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      aria-label={t(`articleEditor.tools.${tool}`)}
      disabled={disabled}
      onPress={handlePress}
      className={`h-touch w-touch items-center justify-center rounded-poster ${isActive ? 'bg-accent/15' : ''} ${disabled ? 'opacity-40' : ''}`}
    >
      {typeof symbol === 'string' ? (
        <Icon name={symbol} color={color} />
      ) : (
        <Text
          aria-hidden
          allowFontScaling={false}
          color={color}
          className="w-full text-center"
          style={[GLYPH_STYLE, symbol.style]}
        >
          {symbol.glyph}
        </Text>
      )}
    </Touchable>
  );
}
