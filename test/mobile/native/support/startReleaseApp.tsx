import { renderAsync } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// NetInfo polls for as long as the app runs, and its timers would keep Jest from exiting.
// This is not a Jest spy, which Testing Library would mistake for fake timers.
const timers = [];
const originalSetTimeout = global.setTimeout;
global.setTimeout = (...args) => {
  const timer = originalSetTimeout(...args);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(timer => clearTimeout(timer)));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../../mobile/index');
const [, getRootComponent] = registerComponent.mock.calls.find(
  ([name]) => name === 'Homefolk',
);

/** Renders the component that the release entry registers for the native projects. */
export function startReleaseApp() {
  const App = getRootComponent();
  return renderAsync(<App />);
}
