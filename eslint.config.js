const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCT_FILES = ['index.ts', '{app,features,components,lib,locales}/**/*.{ts,tsx}'];
const NON_PRODUCT_DIRECTORIES = ['dev', 'e2e', 'tests', 'server'];
/** Each layer imports only from the layers after it. */
const LAYERS = ['index.ts', 'app', 'features', 'components', 'lib', 'locales'];
const INTL_APIS_MISSING_FROM_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const TEXT_PROP_PATTERN =
  '/^(aria-label|accessibilityHint|alt|description|heading|hint|label|message|placeholder|subtitle|title|\\w+Label)$/';
const LETTER_PATTERN = '/[A-Za-z]/';
const LITERAL_TEXT_SELECTORS = [
  `JSXText[value=${LETTER_PATTERN}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${LETTER_PATTERN}]`,
  `JSXElement > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.cooked=${LETTER_PATTERN}]`,
  `JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > Literal[value=${LETTER_PATTERN}]`,
];

module.exports = defineConfig([
  globalIgnores(['server', 'output', 'ios', 'android', '**/dist', '**/.expo', 'lib/api/generated']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    // Import rules would otherwise parse every imported package.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: LAYERS.map((layer, index) => ({
            target: layer,
            from: [...LAYERS.slice(0, index), ...NON_PRODUCT_DIRECTORIES],
            message: `Product code imports only in the order ${LAYERS.join(' → ')}.`,
          })),
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_FROM_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks this API. Use useFormatter or useTranslation.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'User-visible text belongs in locales/. Read it with t().',
        })),
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: 'Hermes on iOS lacks compact notation. Use formatCompactNumber.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-specific code belongs in dev/.',
        },
      ],
    },
  },
  {
    // This code runs inside the editor's WebView, which has a DOM.
    files: ['features/article-editor/page/**'],
    rules: { 'no-restricted-globals': 'off' },
  },
  {
    files: ['dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
