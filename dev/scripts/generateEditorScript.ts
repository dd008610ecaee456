import { readFileSync, writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

const ENTRY_PATH = 'features/article-editor/page/main.ts';
const OUTPUT_PATH = 'features/article-editor/generated/pageScript.json';

/** The WebView takes its script as a string, and Hermes cannot convert a function to its source. */
function bundlePageScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome105'],
    write: false,
  });
  const source = outputFiles.map((file) => file.text).join('');
  return `${JSON.stringify({ generatedFrom: ENTRY_PATH, source }, null, 2)}\n`;
}

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, bundlePageScript());
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== bundlePageScript()) {
  console.error(`${OUTPUT_PATH} is out of date. Run npm run generate:editor.`);
  process.exitCode = 1;
}
