import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';

import { BACKDROP_VIEW_BOX, drawLayout, POSTER_VIEW_BOX } from './drawLayout.ts';
import { drawName, drawYear, YEAR_FONT } from './drawText.ts';
import { type Font, FONTS, getFontOptions } from './fonts.ts';
import type { Artwork } from './schemas.ts';
import { createSvgDocument } from './svg.ts';

/** For flat colors, lossless WebP is smaller than lossy WebP and has no fringes along edges. */
const WEBP_OPTIONS = { lossless: true, effort: 1 };

interface PosterOptions {
  artwork: Artwork;
  name: string;
  year: number | null;
  width: number;
}

interface BackdropOptions {
  artwork: Artwork;
  width: number;
  hasGlyph: boolean;
}

interface RasterOptions {
  width: number;
  background: string;
  fonts: Font[];
}

async function rasterizeSvg(
  svg: string,
  { width, background, fonts }: RasterOptions,
): Promise<Buffer> {
  const image = await renderAsync(svg, {
    background,
    fitTo: { mode: 'width', value: width },
    font: getFontOptions(fonts),
  });
  return sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 4 } })
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

/** Renders a 2:3 WebP poster that is `width` pixels wide. */
export async function renderPoster({ artwork, name, year, width }: PosterOptions): Promise<Buffer> {
  const [background, , ink] = artwork.colors;
  const font = FONTS[artwork.font];
  const elements = [
    drawLayout(artwork, { hasGlyph: true }),
    drawName(name, font, ink),
    year === null ? '' : drawYear(year, ink),
  ];
  const svg = createSvgDocument(POSTER_VIEW_BOX, elements.join(''));
  return rasterizeSvg(svg, { width, background, fonts: [font, YEAR_FONT] });
}

/** Renders a text-free 16:9 WebP backdrop that is `width` pixels wide. */
export async function renderBackdrop({
  artwork,
  width,
  hasGlyph,
}: BackdropOptions): Promise<Buffer> {
  const [background] = artwork.colors;
  const svg = createSvgDocument(BACKDROP_VIEW_BOX, drawLayout(artwork, { hasGlyph }));
  return rasterizeSvg(svg, { width, background, fonts: [] });
}
