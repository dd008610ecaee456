import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import type { EditorHost } from '@/lib/device/editorHost';
import { FONT_SOURCES } from '@/lib/theme/fonts';
import { FONT_FAMILIES, type FontWeightName } from '@/lib/theme/tokens';

import type { PageFont } from './protocol';

/**
 * Headings and quotes get their look from their own families. With `font-weight` or `font-style`,
 * the browser would report their text as formatted in bold or italic.
 */
const FONT_FACES: [FontWeightName, PageFont['faces']][] = [
  ['serif', [{ family: 'Body', weight: 'normal', style: 'normal' }]],
  [
    'serifItalic',
    [
      { family: 'Body', weight: 'normal', style: 'italic' },
      { family: 'Quote', weight: 'normal', style: 'normal' },
    ],
  ],
  [
    'serifSemibold',
    [
      { family: 'Body', weight: 'bold', style: 'normal' },
      { family: 'Heading', weight: 'bold', style: 'normal' },
    ],
  ],
  [
    'serifSemiboldItalic',
    [
      { family: 'Body', weight: 'bold', style: 'italic' },
      { family: 'Heading', weight: 'bold', style: 'italic' },
      { family: 'Quote', weight: 'bold', style: 'normal' },
    ],
  ],
  ['regular', [{ family: 'Interface', weight: 'normal', style: 'normal' }]],
  ['semibold', [{ family: 'Interface', weight: 'bold', style: 'normal' }]],
];

/** Omits a font that fails to load; the page then uses a system font. */
async function loadPageFonts(editorHost: EditorHost): Promise<PageFont[]> {
  const results = await Promise.allSettled(
    FONT_FACES.map(async ([weightName, faces]) => ({
      url: await editorHost.loadFontUrl(FONT_SOURCES[FONT_FAMILIES[weightName]]),
      faces,
    })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** Returns undefined while the fonts load. */
export function usePageFonts(): PageFont[] | undefined {
  const { editorHost } = useDeviceAdapters();
  const [fonts, setFonts] = useState<PageFont[]>();

  useEffect(() => {
    void loadPageFonts(editorHost).then(setFonts);
  }, [editorHost]);

  return fonts;
}
