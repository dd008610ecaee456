import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NestedText, type TextStyle } from 'react-native';

import { openExternalUrl } from '@/components/openExternalUrl';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS, FONT_FAMILIES, TYPE_SCALE } from '@/lib/theme/tokens';

import type { InlineNode, TextStyleName } from './parseBody';

const NO_BREAK_SPACE = '\u00A0';
const LINK_STYLE: TextStyle = { color: COLORS.accent, textDecorationLine: 'underline' };
const REVEALED_SPOILER_STYLE: TextStyle = { backgroundColor: COLORS.control };
const HIDDEN_SPOILER_STYLE: TextStyle = {
  backgroundColor: COLORS.track,
  color: COLORS.foreground,
  fontFamily: TYPE_SCALE.label.fontFamily,
  fontSize: TYPE_SCALE.label.fontSize,
};

type InlineContentProps = {
  nodes: InlineNode[];
  /** The styles of the enclosing block and elements, since each combination is its own font. */
  styles?: readonly TextStyleName[];
};

function getFontFamily(styles: readonly TextStyleName[]): string {
  const isItalic = styles.includes('em');
  if (styles.includes('strong')) {
    return isItalic ? FONT_FAMILIES.serifSemiboldItalic : FONT_FAMILIES.serifSemibold;
  }
  return isItalic ? FONT_FAMILIES.serifItalic : FONT_FAMILIES.serif;
}

function getDecoration(styles: readonly TextStyleName[]): TextStyle | null {
  const isUnderlined = styles.includes('u');
  if (styles.includes('s')) {
    return { textDecorationLine: isUnderlined ? 'underline line-through' : 'line-through' };
  }
  return isUnderlined ? { textDecorationLine: 'underline' } : null;
}

/** Does not render `children` until pressed, so neither selection nor a screen reader exposes them. */
function InlineSpoiler({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  function revealSpoiler() {
    playToggleHaptic();
    setIsRevealed(true);
  }

  if (isRevealed) {
    return <NestedText style={REVEALED_SPOILER_STYLE}>{children}</NestedText>;
  }
  return (
    <NestedText role="button" style={HIDDEN_SPOILER_STYLE} onPress={revealSpoiler}>
      {/* Nested text takes no padding, and the label must not wrap. */}
      {`   ${t('articles.showSpoiler')}   `.replaceAll(' ', NO_BREAK_SPACE)}
    </NestedText>
  );
}

/** Renders inside a `Text`, whose size and color it inherits. */
export function InlineContent({ nodes, styles = [] }: InlineContentProps): ReactNode {
  return nodes.map((node, index) => {
    switch (node.type) {
      case 'text':
        return (
          <NestedText
            key={index}
            style={[{ fontFamily: getFontFamily(styles) }, getDecoration(styles)]}
          >
            {node.text}
          </NestedText>
        );
      case 'link':
        return (
          <NestedText
            key={index}
            role="link"
            style={LINK_STYLE}
            onPress={() => openExternalUrl(node.url)}
          >
            <InlineContent nodes={node.children} styles={styles} />
          </NestedText>
        );
      case 'spoiler':
        return (
          <InlineSpoiler key={index}>
            <InlineContent nodes={node.children} styles={styles} />
          </InlineSpoiler>
        );
      default:
        return <InlineContent key={index} nodes={node.children} styles={[...styles, node.type]} />;
    }
  });
}
