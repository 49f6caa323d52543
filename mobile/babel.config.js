const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: babelRuntimeVersion },
    ],
  ],
  // The worklets plugin must be last.
  plugins: ['react-native-worklets/plugin'],
};
