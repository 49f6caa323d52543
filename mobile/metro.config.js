const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The contract and the hoisted node_modules are in the workspace root.
  watchFolders: [path.resolve(__dirname, '..')],
  server: {
    // Metro cannot serve an `import()` from outside this directory as a separate bundle.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
