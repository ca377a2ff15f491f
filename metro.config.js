const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Anchored to the project root, because dependencies have `server` directories of their own.
const createDirectoryPattern = directoryName =>
  new RegExp(`^${path.join(__dirname, directoryName, path.sep).replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['server', 'output'].map(createDirectoryPattern) },
});
