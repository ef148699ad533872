const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;
// Without the repository root, Metro ignores edits to src/.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
