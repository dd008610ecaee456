import { drawGlyph } from './glyphs.ts';
import type { Artwork } from './schemas.ts';
import type { Rectangle } from './svg.ts';

// Posters and backdrops are two viewBoxes on one drawing, whose origin is the glyph's center.
export const POSTER_VIEW_BOX: Rectangle = { x: -200, y: -228, width: 400, height: 600 };
export const BACKDROP_VIEW_BOX: Rectangle = { x: -400, y: -210, width: 800, height: 450 };

const GLYPH_SIZE = 210;
const CROPPED_GLYPH = { centerX: 36, centerY: -20, size: 390 };

/** A poster covers the center of a glyph-free backdrop, so its shapes are enlarged around it. */
const GLYPH_FREE_SCALE = 1.5;

const RAY_COUNT = 18;
const RING_RADII = [252, 195, 138, 92];

const PATTERN_TILE_SIZE = 50;
const PATTERN_COLUMN_SPACING = 100;
const PATTERN_ROW_SPACING = 88;
const PATTERN_COLUMN_INDEXES = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
/** The lower rows fade out, which keeps the name legible. */
const PATTERN_ROWS = [
  { rowIndex: -2, opacity: 0.6 },
  { rowIndex: -1, opacity: 0.6 },
  { rowIndex: 0, opacity: 0.6 },
  { rowIndex: 1, opacity: 0.5 },
  { rowIndex: 2, opacity: 0.3 },
  { rowIndex: 3, opacity: 0.14 },
  { rowIndex: 4, opacity: 0.1 },
];
const PATTERN_OFFSET_Y = -12;
/** Tiles whose center is nearer to the origin on both axes would touch the main glyph. */
const PATTERN_CLEARANCE = (GLYPH_SIZE + PATTERN_TILE_SIZE) / 2;

function drawDisc({ colors: [, shape] }: Artwork): string {
  return `<circle r="153" fill="${shape}"/>`;
}

/** The rays fade outward, which keeps the name legible. */
function drawRays({ colors: [, shape] }: Artwork): string {
  const gradient = `<radialGradient id="ray" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="260">
    <stop offset="0.5" stop-color="${shape}"/>
    <stop offset="1" stop-color="${shape}" stop-opacity="0.5"/>
  </radialGradient>`;
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => {
    const degrees = (index * 360) / RAY_COUNT;
    return `<path d="M0 0H600V106Z" transform="rotate(${degrees})" fill="url(#ray)"/>`;
  });
  return gradient + rays.join('');
}

function drawRings({ colors: [, shape] }: Artwork): string {
  return RING_RADII.map(
    (radius) => `<circle r="${radius}" fill="${shape}" fill-opacity="0.32"/>`,
  ).join('');
}

function drawSplit({ colors: [, shape] }: Artwork): string {
  return `<path d="M-500 324L500 -156V500H-500Z" fill="${shape}"/>`;
}

function drawArch({ colors: [, shape, ink] }: Artwork): string {
  return `<path d="M-145 152V-31a145 145 0 0 1 290 0V152Z" fill="${shape}"/>
    <path d="M-159 166V-31a159 159 0 0 1 318 0V166Z" fill="none" stroke="${ink}"
      stroke-width="2" stroke-opacity="0.55"/>`;
}

function drawPattern({ glyph, colors: [, shape] }: Artwork): string {
  const tiles = PATTERN_ROWS.flatMap(({ rowIndex, opacity }) =>
    PATTERN_COLUMN_INDEXES.map((columnIndex) => ({
      centerX: (columnIndex + (rowIndex % 2) / 2) * PATTERN_COLUMN_SPACING,
      centerY: rowIndex * PATTERN_ROW_SPACING + PATTERN_OFFSET_Y,
      opacity,
    })),
  );
  return tiles
    .filter((tile) => Math.max(Math.abs(tile.centerX), Math.abs(tile.centerY)) > PATTERN_CLEARANCE)
    .map((tile) => drawGlyph(glyph, { ...tile, size: PATTERN_TILE_SIZE, color: shape }))
    .join('');
}

function drawHorizon({ colors: [, shape] }: Artwork): string {
  return `<g fill="${shape}">
    <circle r="145" fill-opacity="0.6"/>
    <path d="M-500 100Q-360 160 -220 118T20 120T260 128T500 120V500H-500Z" fill-opacity="0.42"/>
    <path d="M-500 180Q-360 230 -220 200T40 204T300 200T500 200V500H-500Z" fill-opacity="0.62"/>
  </g>`;
}

const SHAPE_RENDERERS: Record<Artwork['layout'], (artwork: Artwork) => string> = {
  disc: drawDisc,
  rays: drawRays,
  rings: drawRings,
  split: drawSplit,
  arch: drawArch,
  pattern: drawPattern,
  horizon: drawHorizon,
  // The glyph is the only shape of `crop`, so rings fill its glyph-free backdrop.
  crop: drawRings,
};

/** Returns the SVG elements above the background and below the text. */
export function drawLayout(artwork: Artwork, { hasGlyph }: { hasGlyph: boolean }): string {
  const [, shape, ink] = artwork.colors;
  const drawShapes = SHAPE_RENDERERS[artwork.layout];
  if (!hasGlyph) {
    return `<g transform="scale(${GLYPH_FREE_SCALE})">${drawShapes(artwork)}</g>`;
  }
  if (artwork.layout === 'crop') {
    return drawGlyph(artwork.glyph, { ...CROPPED_GLYPH, color: shape });
  }
  return drawShapes(artwork) + drawGlyph(artwork.glyph, { size: GLYPH_SIZE, color: ink });
}
