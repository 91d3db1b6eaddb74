const { getDefaultConfig } = require('expo/metro-config');

// A bundle can read only the variables that have Expo's prefix.
process.env.EXPO_PUBLIC_API_PORT = process.env.API_PORT ?? '8000';

const config = getDefaultConfig(__dirname);
config.watchFolders = [require('node:path').dirname(__dirname)];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|screenshots|test-results)[\\/]/,
].flat();

module.exports = config;
