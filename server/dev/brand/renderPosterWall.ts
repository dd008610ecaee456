import sharp from 'sharp';
import { z } from 'zod';

import { renderPoster } from '../../src/features/artwork/renderArtwork.ts';
import { artworkSchema } from '../../src/features/artwork/schemas.ts';
import { BACKGROUND_COLOR } from './renderLogo.ts';
import wallPosters from './wallPosters.json' with { type: 'json' };

const COLUMN_COUNT = 5;
const POSTER_WIDTH = 330;
const POSTER_HEIGHT = 495;
const CORNER_RADIUS = 32;
const GAP = 28;
const ROTATION_DEGREES = -9;
/** Lies entirely inside the rotated grid. */
const CROP_REGION = { left: 470, top: 330, width: 1170, height: 1800 };
const WEBP_QUALITY = 80;

const CORNER_MASK = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${POSTER_WIDTH}" height="${POSTER_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`,
);

const posterSchema = z.object({ name: z.string(), year: z.number(), artwork: artworkSchema });

async function renderRoundedPoster(poster: z.infer<typeof posterSchema>): Promise<Buffer> {
  const image = await renderPoster({ ...poster, width: POSTER_WIDTH });
  return sharp(image)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** Renders the welcome screen's tilted poster grid as WebP. */
export async function renderPosterWall(): Promise<Buffer> {
  const posters = z.array(posterSchema).parse(wallPosters);
  const layers = await Promise.all(
    posters.map(async (poster, index) => ({
      input: await renderRoundedPoster(poster),
      left: (index % COLUMN_COUNT) * (POSTER_WIDTH + GAP),
      top: Math.floor(index / COLUMN_COUNT) * (POSTER_HEIGHT + GAP),
    })),
  );
  const width = COLUMN_COUNT * (POSTER_WIDTH + GAP);
  const height = Math.ceil(posters.length / COLUMN_COUNT) * (POSTER_HEIGHT + GAP);
  const grid = await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .png()
    .toBuffer();

  return sharp(grid)
    .rotate(ROTATION_DEGREES, { background: BACKGROUND_COLOR })
    .extract(CROP_REGION)
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}
