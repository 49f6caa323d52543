import { renderAsync } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// NetInfo polls for as long as the app runs, and its timers would keep Jest from exiting.
const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
afterAll(() => {
  setTimeoutSpy.mock.results.forEach(({ value: timer }) => clearTimeout(timer));
});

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
