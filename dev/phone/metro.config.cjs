const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../mobile/metro.config');

/** A debug build always requests `/index.bundle`. Fast Refresh sends the same URL with its origin. */
const ENTRY_URL_PATTERN = /^(?<origin>\w+:\/\/[^/]+)?\/index\./;

module.exports = mergeConfig(appConfig, {
  server: {
    unstable_serverRoot: path.resolve(__dirname, '../..'),
    rewriteRequestUrl: url =>
      url.replace(ENTRY_URL_PATTERN, '$<origin>/dev/phone/index.'),
  },
});
