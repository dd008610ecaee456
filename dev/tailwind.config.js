module.exports = {
  ...require('../tailwind.config'),
  // Tailwind otherwise declares 50 variables on every element, which slows each style calculation.
  experimental: { optimizeUniversalDefaults: process.env.NATIVEWIND_OS === 'web' },
};
