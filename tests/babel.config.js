module.exports = {
  extends: '../babel.config.js',
  overrides: [
    {
      // A library's module is compiled and evaluated only when a test uses it.
      test: /node_modules/,
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: () => true }]],
    },
  ],
};
