const { createMetroConfig } = require('./metro.shared');

module.exports = {
  ...createMetroConfig(__dirname),
  // The address is inlined into a release bundle, and Metro's cache key would not include it.
  cacheVersion: `api-url:${process.env.EXPO_PUBLIC_API_URL}`,
};
