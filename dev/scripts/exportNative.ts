import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/native';
const PLATFORMS = ['ios', 'android'] as const;
const PRODUCTION_ENTRY_SOURCE = '/index.ts';
const NON_PRODUCT_SOURCE_PATTERN = /^\/(dev|e2e|tests|server)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function verifyBundleSources(bundlePath: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  // The pattern below would match nothing if source paths had another form.
  if (!sources.includes(PRODUCTION_ENTRY_SOURCE)) {
    throw new Error(`bundlePath=${bundlePath} has no source named ${PRODUCTION_ENTRY_SOURCE}`);
  }
  const nonProductSources = sources.filter((source) => NON_PRODUCT_SOURCE_PATTERN.test(source));
  if (nonProductSources.length > 0) {
    throw new Error(`bundlePath=${bundlePath} contains ${nonProductSources.join(', ')}`);
  }
  console.log(`${bundlePath}: ${sources.length} modules, none from dev/`);
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  verifyBundleSources(fileMetadata[platform].bundle);
}
