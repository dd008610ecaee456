const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** NativeWind defaults to 14 on phones, while browsers and the design tokens use 16. */
const REM_SIZE = 16;
const UNWATCHED_DIRECTORIES = ['server', 'output', 'dev/dist'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

/** Returns the Metro config of the Expo project at `projectRoot`, inside this repository. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: REM_SIZE,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
