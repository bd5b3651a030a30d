const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The dev entry shares app/, src/ and node_modules with the production entry.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
