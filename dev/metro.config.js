const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, '..')];
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// Modules are evaluated in the same order as on a phone.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
