import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { redactError } from '../../../mobile/src/native/redactError';
import { nativeModules } from './support/nativeModules';

const { NativeRNFBTurboApp, NativeRNFBTurboCrashlytics: crashlytics } =
  nativeModules;
const PRIVATE_TEXT = 'Meet me at 14 Platt Lane';

async function waitForReport(handler) {
  await waitFor(() => expect(handler).toHaveBeenCalled());
  return handler.mock.lastCall[0];
}

// Firebase reads its native apps on import, so the adapter is loaded after they are set.
NativeRNFBTurboApp.getConstants.mockReturnValue({
  NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
});
const { createCrashReporter } = jest.requireActual(
  '../../../mobile/src/native/crashReporter',
);

const reactNativeErrorHandler = jest.fn();
ErrorUtils.setGlobalHandler(reactNativeErrorHandler);
beforeEach(() => reactNativeErrorHandler.mockClear());

test('the user id is set on sign-in and cleared on sign-out', () => {
  const reporter = createCrashReporter();

  reporter.setUserId('member-1');
  reporter.setUserId(null);

  expect(crashlytics.setUserId.mock.calls).toEqual([['member-1'], ['']]);
});

test('a recorded error keeps its type and stack, but not its message', async () => {
  createCrashReporter().recordError(new TypeError(PRIVATE_TEXT));

  const report = await waitForReport(crashlytics.recordErrorPromise);
  expect(report.message).toBe('TypeError');
  expect(report.frames[0].file).toContain('crashReporter.test.ts');
  expect(JSON.stringify(report)).not.toContain(PRIVATE_TEXT);
});

test.each([
  ['error', new Error(PRIVATE_TEXT)],
  ['string', PRIVATE_TEXT],
])(
  'an uncaught %s is reported without its text',
  async (_kind, thrownValue) => {
    createCrashReporter();

    ErrorUtils.getGlobalHandler()(thrownValue, true);

    const report = await waitForReport(crashlytics.recordErrorPromise);
    // React Native turns this error into a native crash, which Crashlytics also uploads.
    const fatalError = await waitForReport(reactNativeErrorHandler);
    expect(JSON.stringify(report)).not.toContain(PRIVATE_TEXT);
    expect(fatalError.message + fatalError.stack).not.toContain(PRIVATE_TEXT);
  },
);

test('no message survives redaction, even one that looks like a stack frame', () => {
  const messageLine = fc.oneof(
    fc.string(),
    fc.constantFrom(PRIVATE_TEXT, `    at ${PRIVATE_TEXT} (home:10:30)`),
  );

  fc.assert(
    fc.property(fc.array(messageLine), lines => {
      const { message, stack } = redactError(new Error(lines.join('\n')));

      expect(message + stack).not.toContain(PRIVATE_TEXT);
    }),
    { seed: 1 },
  );
});
