import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|tests|bench|scripts)/',
  message: 'Code in src/ must build without dev/, tests/, bench/ and scripts/.',
};

function restrictLayerImports(regex) {
  const message = 'Imports run one way: routes, then service, then queries.';
  return {
    'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, { regex, message }] }],
  };
}

export default defineConfig(
  globalIgnores(['dist', 'output', '.media']),
  eslint.configs.recommended,
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['tests/**', '*.config.*'],
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] },
  },
  { files: ['src/features/**'], rules: restrictLayerImports('[rR]outes\\.ts$') },
  {
    files: ['src/features/**/*[qQ]ueries.ts'],
    rules: restrictLayerImports('([rR]outes|[sS]ervice)\\.ts$'),
  },
);
