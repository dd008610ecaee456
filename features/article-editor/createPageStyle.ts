import { TEXT_BLOCKS } from '@/features/articles/TextBlock';
import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS, RADII, SPACING, TYPE_SCALE } from '@/lib/theme/tokens';

const MAX_FONT_SCALE = 2;
const SELECTION_OPACITY = 0.3;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

/** Returns Pell's `editorStyle`. A WebView on iOS ignores the system text size, hence `fontScale`. */
export function createPageStyle(fontScale: number) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);

  function declareFont(families: string, { fontSize, lineHeight, letterSpacing = 0 }: TypeStyle) {
    return `font: ${fontSize * scale}px/${lineHeight * scale}px ${families}; letter-spacing: ${letterSpacing}px;`;
  }

  const cssText = `
    html { color-scheme: dark; -webkit-text-size-adjust: 100%; }
    body:not(.loaded) #editor { visibility: hidden; }
    ::selection { background: ${applyOpacity(COLORS.accent, SELECTION_OPACITY)}; }

    #editor { display: flex; flex-direction: column; overflow-y: auto; }
    #title, #content { flex: none; white-space: pre-wrap; overflow-wrap: anywhere; }
    #title {
      ${declareFont('Heading, serif', TYPE_SCALE.articleHeadline)}
      padding: ${SPACING.gap}px ${SPACING.gutter}px 14px;
    }
    #content {
      ${declareFont('Body, serif', TYPE_SCALE.articleBody)}
      flex-grow: 1; height: auto; overflow: visible; padding: 0 ${SPACING.gutter}px 48px;
    }

    [data-placeholder]::before { color: ${COLORS['foreground-subtle']}; pointer-events: none; }
    [data-placeholder]:empty::before { content: attr(data-placeholder); }
    #content.empty::before { content: attr(data-placeholder); position: absolute; }

    p, ul, ol { margin: 0 0 16px; }
    ul, ol { padding-left: 1.4em; }
    li { margin-bottom: 6px; }
    li::marker { color: ${COLORS.accent}; }
    h2 { ${declareFont('Heading, serif', TYPE_SCALE.articleTitle)} margin: 22px 0 8px; }
    h3 { ${declareFont('Heading, serif', TEXT_BLOCKS.h3.style)} margin: 18px 0 6px; }
    blockquote {
      ${declareFont('Quote, serif', TEXT_BLOCKS.blockquote.style)}
      margin: 0 0 16px; padding: 0 0 0 16px;
      border-left: 3px solid ${COLORS.accent};
    }
    hr {
      width: 60px; height: 36px; margin: 0 auto 16px; border: 0;
      background: radial-gradient(circle, ${COLORS['foreground-subtle']} 2px, transparent 2.5px) 0 / 20px;
    }
    a { color: ${COLORS.accent}; text-decoration: none; border-bottom: 1px solid; }
    [data-spoiler] {
      background: ${COLORS.track}; border-radius: 4px; padding: 4px 0 0;
      border-bottom: 1px dashed ${COLORS['foreground-muted']};
    }

    figure { position: relative; margin: 4px 0 18px; }
    figure img {
      display: block; width: 100%; max-width: none; min-height: 66px; object-fit: cover;
      border-radius: ${RADII.poster}px; background: ${COLORS['surface-raised']};
    }
    figure small {
      ${declareFont('Interface, sans-serif', TYPE_SCALE.metadata)}
      display: block; color: ${COLORS['foreground-muted']};
    }
    figcaption {
      ${declareFont('Body, serif', TEXT_BLOCKS.caption.style)}
      padding: 12px 0; margin-bottom: -12px; text-align: center; color: ${COLORS['foreground-muted']};
    }
    figure cite { ${declareFont('Interface, sans-serif', TYPE_SCALE.rowTitle)} display: block; font-weight: bold; }
    figure button {
      position: absolute; top: 4px; right: 4px; width: ${SPACING.touch}px; height: ${SPACING.touch}px;
      padding: 6px; border: 0; border-radius: 50%; background: ${COLORS.scrim} content-box;
      color: ${COLORS.foreground}; font: 22px/1 Interface, sans-serif;
    }
    figure button::before { content: '×'; }
    [data-title-id] {
      display: flex; align-items: center; gap: ${SPACING.gap}px; padding: 10px;
      border-radius: ${RADII.panel}px; background: ${COLORS.surface};
    }
    [data-title-id] img { width: 44px; border-radius: ${RADII['poster-small']}px; }
    [data-title-id] header { flex: 1; }
    [data-title-id] button { position: static; background-color: ${COLORS.control}; }
  `;

  return {
    backgroundColor: COLORS.background,
    color: COLORS.foreground,
    caretColor: COLORS.accent,
    cssText,
  };
}
