const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildDirectoryPattern = path.join(__dirname, 'build').replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's watcher crashes on the short-lived directories that Vite creates in build/.
  resolver: { blockList: new RegExp(`^${buildDirectoryPattern}`) },
});
