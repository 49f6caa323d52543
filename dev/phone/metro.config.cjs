const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../../mobile/metro.config');

// A debug build requests the project root's `index`, which is now the development entry.
module.exports = mergeConfig(releaseConfig, { projectRoot: __dirname });
