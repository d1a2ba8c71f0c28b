const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The browser bundle reaches expo-sqlite's web build, though it never runs it.
config.resolver.assetExts.push('wasm');

module.exports = config;
