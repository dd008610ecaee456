import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderLogo } from './renderLogo.ts';
import { renderPosterWall } from './renderPosterWall.ts';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: tsx dev/brand/renderBrandAssets.ts <outputDirectory>');
  process.exit(1);
}

const imagesByFileName = {
  'icon.png': await renderLogo({ scale: 1, hasBackground: true }),
  // Android masks an adaptive icon to the central 61% of its width.
  'adaptive-icon.png': await renderLogo({ scale: 0.66, hasBackground: false }),
  'splash-icon.png': await renderLogo({ scale: 1.1, hasBackground: false }),
  'poster-wall.webp': await renderPosterWall(),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  const outputPath = path.join(outputDirectory, fileName);
  await writeFile(outputPath, image);
  console.log(outputPath);
}
