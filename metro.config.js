const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite imports expo-asset, which npm installs inside expo. Expo's CLI searches there by
// itself, but `react-native start` does not.
config.resolver.nodeModulesPaths.push(path.join(__dirname, 'node_modules/expo/node_modules'));

module.exports = config;
