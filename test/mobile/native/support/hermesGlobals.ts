const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_GLOBALS = ['crypto', 'structuredClone'];

/** Replaces Node's globals with those that the app has on a phone. */
export function installHermesGlobals() {
  MISSING_INTL_APIS.forEach(name => delete Intl[name]);
  MISSING_GLOBALS.forEach(name => delete global[name]);
  // On iOS these are missing or incomplete.
  for (const Format of [Intl.DateTimeFormat, Intl.NumberFormat]) {
    delete Format.prototype.formatRange;
    delete Format.prototype.formatToParts;
  }
  // React Native's own XMLHttpRequest, WebSocket, FormData, URL and AbortController.
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  jest.requireActual('react-native/Libraries/Core/setUpNavigator');
  // They are lazy getters, which Jest's teardown would read after it has discarded the mocks.
  Object.values(global);
  // Without it, react-native-get-random-values assumes a remote debugger.
  global.nativeCallSyncHook = () => {};
}
