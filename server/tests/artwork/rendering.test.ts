import sharp, { type Region } from 'sharp';
import { describe, expect, it } from 'vitest';

import { deriveArtwork } from '../../src/features/artwork/deriveArtwork.ts';
import { FONTS } from '../../src/features/artwork/fonts.ts';
import { DEFAULT_STYLE, GENRE_STYLES } from '../../src/features/artwork/genreStyles.ts';
import { isGlyphName } from '../../src/features/artwork/glyphs.ts';
import { normalizeName } from '../../src/features/artwork/normalizeName.ts';
import { renderBackdrop, renderPoster } from '../../src/features/artwork/renderArtwork.ts';
import { type Artwork, artworkSchema } from '../../src/features/artwork/schemas.ts';
import { wrapText } from '../../src/features/artwork/wrapText.ts';

const LAYOUTS = artworkSchema.shape.layout.options;
const FONT_NAMES = artworkSchema.shape.font.options;

/** Only the ink is white, so a bright pixel belongs to the glyph or the text. */
const ARTWORK: Artwork = {
  glyph: 'rooster',
  layout: 'disc',
  font: 'anton',
  colors: ['#000000', '#000000', '#FFFFFF'],
};
const MIN_INK_BRIGHTNESS = 96;

const NAME_REGION: Region = { left: 24, top: 410, width: 352, height: 144 };
const YEAR_REGION: Region = { left: 0, top: 554, width: 400, height: 46 };
const REGION_BELOW_GLYPH: Region = { left: 0, top: 340, width: 400, height: 260 };
const BACKDROP_REGION: Region = { left: 0, top: 0, width: 320, height: 180 };

function renderTestPoster(overrides: Partial<Parameters<typeof renderPoster>[0]>): Promise<Buffer> {
  return renderPoster({ artwork: ARTWORK, name: 'Roma', year: null, width: 400, ...overrides });
}

async function countInkPixels(image: Buffer, region: Region): Promise<number> {
  const pixels = await sharp(image).extract(region).greyscale().raw().toBuffer();
  return pixels.filter((brightness) => brightness >= MIN_INK_BRIGHTNESS).length;
}

describe('artworkSchema', () => {
  it('accepts valid artwork', () => {
    expect(artworkSchema.parse(ARTWORK)).toEqual(ARTWORK);
  });

  it.each([
    { glyph: 'unknown-glyph' },
    { glyph: 'constructor' },
    { layout: 'grid' },
    { font: 'arial' },
    { colors: ['#000000', '#FFFFFF'] },
    { colors: ['#000000', '#FFFFFF', 'red'] },
  ])('rejects %j', (overrides) => {
    expect(artworkSchema.safeParse({ ...ARTWORK, ...overrides }).success).toBe(false);
  });
});

describe('renderPoster', () => {
  it.each(LAYOUTS)('renders the %s layout as a 2:3 WebP', async (layout) => {
    const poster = await renderTestPoster({ artwork: { ...ARTWORK, layout }, width: 200 });

    expect(await sharp(poster).metadata()).toMatchObject({
      format: 'webp',
      width: 200,
      height: 300,
    });
  });

  describe.each(FONT_NAMES)('with the %s font', (font) => {
    it.each([
      ['one character', 'M'],
      ['accented capitals', 'Ônibus 174: Ação É Ótima'],
      ['a 200-character word', 'W'.repeat(200)],
      ['200 characters of words', 'Night of the Living '.repeat(10)],
      ['markup', '</text><rect width="999" height="999"/>&amp;'],
      ['control characters', 'Ro\u0000ma\u001B\uFFFF\uD800'],
    ])('draws %s inside the name region', async (_description, name) => {
      const poster = await renderTestPoster({ artwork: { ...ARTWORK, font }, name });

      const namePixelCount = await countInkPixels(poster, NAME_REGION);
      expect(namePixelCount).toBeGreaterThan(0);
      expect(await countInkPixels(poster, REGION_BELOW_GLYPH)).toBe(namePixelCount);
    });

    it('omits a name whose script the font lacks', async () => {
      const poster = await renderTestPoster({
        artwork: { ...ARTWORK, font },
        name: '千と千尋の神隠し',
      });

      expect(await countInkPixels(poster, NAME_REGION)).toBe(0);
    });
  });

  it('draws the year', async () => {
    const poster = await renderTestPoster({ year: 2018 });

    expect(await countInkPixels(poster, YEAR_REGION)).toBeGreaterThan(0);
  });

  it('omits a null year', async () => {
    const poster = await renderTestPoster({ year: null });

    expect(await countInkPixels(poster, YEAR_REGION)).toBe(0);
  });
});

describe('renderBackdrop', () => {
  it.each(LAYOUTS)('renders the %s layout as a 16:9 WebP', async (layout) => {
    const backdrop = await renderBackdrop({
      artwork: { ...ARTWORK, layout },
      width: 320,
      hasGlyph: true,
    });

    expect(await sharp(backdrop).metadata()).toMatchObject({
      format: 'webp',
      width: 320,
      height: 180,
    });
  });

  it('draws the glyph when hasGlyph is true', async () => {
    const backdrop = await renderBackdrop({ artwork: ARTWORK, width: 320, hasGlyph: true });

    expect(await countInkPixels(backdrop, BACKDROP_REGION)).toBeGreaterThan(0);
  });

  it('omits the glyph when hasGlyph is false', async () => {
    const backdrop = await renderBackdrop({ artwork: ARTWORK, width: 320, hasGlyph: false });

    expect(await countInkPixels(backdrop, BACKDROP_REGION)).toBe(0);
  });
});

describe('normalizeName', () => {
  it.each(FONT_NAMES)('keeps Spanish and Portuguese characters in %s', (font) => {
    const name = '¿¡ÁÉÍÓÚÜÑ ÀÂÃÇÊÔÕ!?';

    expect(normalizeName(name, FONTS[font])).toBe(name);
  });

  it('replaces a missing accented letter with its base letter', () => {
    expect(normalizeName('Huế', FONTS.rye)).toBe('Hue');
  });

  it('drops a missing symbol', () => {
    expect(normalizeName('Up 🎈', FONTS.anton)).toBe('UP');
  });

  it('drops the whole name when most of its letters are missing', () => {
    expect(normalizeName('英雄本色 2', FONTS.anton)).toBe('');
  });
});

describe('wrapText', () => {
  const box = { x: 0, y: 0, width: 332, height: 128 };

  it('keeps a short name on one line', () => {
    expect(wrapText('THE BEAR', FONTS.anton, box)).toEqual(['THE BEAR']);
  });

  it('balances line widths', () => {
    expect(wrapText('TORA TORA TORA TORA', FONTS.anton, box)).toEqual(['TORA TORA', 'TORA TORA']);
  });

  it('starts a subtitle on a new line', () => {
    expect(wrapText('THOR: LOVE AND THUNDER', FONTS.anton, box)[0]).toBe('THOR:');
  });
});

describe('deriveArtwork', () => {
  it('ignores the order of genres', () => {
    expect(deriveArtwork('1', ['drama', 'war'])).toEqual(deriveArtwork('1', ['war', 'drama']));
  });

  it('varies with the id', () => {
    expect(deriveArtwork('1', ['drama'])).not.toEqual(deriveArtwork('2', ['drama']));
  });

  it('uses the most specific genre', () => {
    expect(deriveArtwork('1', ['drama', 'western']).font).toBe('rye');
  });

  it.each([{ genres: [] }, { genres: ['unknown'] }])(
    'uses the default style for $genres',
    ({ genres }) => {
      expect(DEFAULT_STYLE.glyphs).toContain(deriveArtwork('1', genres).glyph);
    },
  );

  it('selects only among existing glyphs', () => {
    const glyphs = [DEFAULT_STYLE, ...Object.values(GENRE_STYLES)].flatMap((style) => style.glyphs);

    expect(glyphs.filter((glyph) => !isGlyphName(glyph))).toEqual([]);
  });
});
