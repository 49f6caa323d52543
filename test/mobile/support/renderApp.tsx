import { renderAsync } from '@testing-library/react-native';
import { createApp } from '../../../mobile/App';
import type { TestPhone } from './testPhone';

/** Starts the whole app on `phone`. Unmounting the result kills the app. */
export function renderApp(phone: TestPhone) {
  const App = createApp(phone.dependencies);
  return renderAsync(<App />);
}
