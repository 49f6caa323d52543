import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name as appName } from './app.json';
import { createPhoneDependencies } from './src/native/createPhoneDependencies';

// A store release passes its PushGateway and Billing here. See docs/phone-builds.md.
const dependencies = createPhoneDependencies({});

AppRegistry.registerComponent(appName, () => createApp(dependencies));
