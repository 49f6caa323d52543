import { screen } from '@testing-library/react-native';
import { startReleaseApp } from './support/startReleaseApp';

test('the release entry opens Welcome with no optional setting', async () => {
  await startReleaseApp();

  expect(await screen.findByText(/^homefolk$/i)).toBeOnTheScreen();
});

test('start-up evaluates no city list, other language, map or camera', async () => {
  await startReleaseApp();
  await screen.findByText(/^homefolk$/i);

  const loadedPaths = Object.keys(require.cache);
  const lazyPathPattern =
    /cities\.json|citySearchKeys|locales\/ar\.json|react-native-maps|FrontCamera/;
  expect(loadedPaths).toContainEqual(
    expect.stringContaining('locales/en.json'),
  );
  expect(loadedPaths.filter(path => lazyPathPattern.test(path))).toEqual([]);
});
