const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName) + path.sep;
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

// An import from these directories fails the release build.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['dev', 'server'].map(createDirectoryPattern),
];

module.exports = config;
