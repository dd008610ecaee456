import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import { renderPoster } from '../src/features/artwork/renderArtwork.ts';
import { artworkSchema } from '../src/features/artwork/schemas.ts';
import { localeSchema, type Locale } from '../src/locales.ts';

const USAGE = 'Usage: tsx dev/renderContactSheets.ts <file.jsonl> <outputDirectory> [locale]';

const COLUMN_COUNT = 10;
const ROW_COUNT = 4;
const POSTERS_PER_SHEET = COLUMN_COUNT * ROW_COUNT;
const POSTER_WIDTH = 148;
const POSTER_HEIGHT = 222;
const GAP = 7;
const SHEET_BACKGROUND = '#0D0E13';

const titleSchema = z.object({
  year: z.number().nullable(),
  translations: z.record(localeSchema, z.object({ name: z.string() })),
  artwork: artworkSchema,
});

type Title = z.infer<typeof titleSchema>;

async function readTitles(filePath: string): Promise<Title[]> {
  const lines = (await readFile(filePath, 'utf8')).trimEnd().split('\n');
  return lines.map((line, index) => {
    const result = titleSchema.safeParse(JSON.parse(line));
    if (!result.success) {
      throw new Error(
        `Invalid title at ${filePath}:${index + 1}\n${z.prettifyError(result.error)}`,
      );
    }
    return result.data;
  });
}

async function writeSheet(titles: Title[], locale: Locale, outputPath: string): Promise<void> {
  const posters = await Promise.all(
    titles.map(async ({ artwork, translations, year }, index) => ({
      input: await renderPoster({
        artwork,
        name: translations[locale].name,
        year,
        width: POSTER_WIDTH,
      }),
      left: GAP + (index % COLUMN_COUNT) * (POSTER_WIDTH + GAP),
      top: GAP + Math.floor(index / COLUMN_COUNT) * (POSTER_HEIGHT + GAP),
    })),
  );
  const width = GAP + COLUMN_COUNT * (POSTER_WIDTH + GAP);
  const height = GAP + ROW_COUNT * (POSTER_HEIGHT + GAP);
  await sharp({ create: { width, height, channels: 3, background: SHEET_BACKGROUND } })
    .composite(posters)
    .png()
    .toFile(outputPath);
}

const [inputPath, outputDirectory, localeArgument = 'en-US'] = process.argv.slice(2);
if (!inputPath || !outputDirectory) {
  console.error(USAGE);
  process.exit(1);
}

const locale = localeSchema.parse(localeArgument);
const titles = await readTitles(inputPath);
await mkdir(outputDirectory, { recursive: true });

for (let offset = 0; offset < titles.length; offset += POSTERS_PER_SHEET) {
  const sheetNumber = offset / POSTERS_PER_SHEET + 1;
  const outputPath = path.join(outputDirectory, `${locale}-${sheetNumber}.png`);
  await writeSheet(titles.slice(offset, offset + POSTERS_PER_SHEET), locale, outputPath);
  console.log(outputPath);
}
