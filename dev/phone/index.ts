import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, DevSettings } from 'react-native';
import { createApp } from '../../mobile/App';
import { name as appName } from '../../mobile/app.json';
import { createPhoneDependencies } from '../../mobile/src/native/createPhoneDependencies';
import { deviceInfo } from '../../mobile/src/native/deviceInfo';
import { generateUuid } from '../../mobile/src/native/uuid';
import { createLocalBilling } from '../standIns/localBilling';
import { createLocalIdentitySignIns } from '../standIns/localIdentitySignIn';
import { createLocalPushGateway } from '../standIns/localPushGateway';

const pushGateway = createLocalPushGateway(generateUuid());
const billing = createLocalBilling({
  info: deviceInfo,
  storage: createAsyncStorage('store-account'),
  generateUuid,
});
const dependencies = createPhoneDependencies({
  pushGateway,
  billing,
  // The development server accepts only the local ID tokens.
  ...createLocalIdentitySignIns(deviceInfo.platform, generateUuid),
});

DevSettings.addMenuItem('Send a test notification', () =>
  pushGateway.emitNotification({
    id: generateUuid(),
    title: 'Test notification',
    body: 'Tap to open Requests.',
    data: { targetType: 'request', targetId: generateUuid() },
  }),
);

AppRegistry.registerComponent(appName, () => createApp(dependencies));
