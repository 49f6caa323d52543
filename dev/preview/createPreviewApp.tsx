import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createApp } from '../../mobile/App';
import type { Device } from '../../mobile/src/device';
import { LocaleProvider, useDirection, useLocale } from '../../mobile/src/i18n';
import { createHttpTransport } from '../../mobile/src/services/httpTransport';
import { createIoSocket } from '../../mobile/src/services/ioSocket';
import {
  createJsonStorage,
  MEMBER_KEY_PREFIX,
} from '../../mobile/src/services/jsonStorage';
import { createSessionStorage } from '../../mobile/src/state/sessionStorage';
import { createBrowserDevice } from '../standIns/browser/createBrowserDevice';
import {
  NEXT_SESSION_STORAGE_KEY,
  SERVER_URL_STORAGE_KEY,
  type PreviewSession,
} from './previewBridge';

async function applyNextSession(device: Device) {
  const sessionJson = sessionStorage.getItem(NEXT_SESSION_STORAGE_KEY);
  if (sessionJson === null) {
    return;
  }
  sessionStorage.removeItem(NEXT_SESSION_STORAGE_KEY);
  const { token, memberId }: PreviewSession = JSON.parse(sessionJson);
  const storage = createJsonStorage(device.storage);
  await storage.removeByPrefix(MEMBER_KEY_PREFIX);
  await device.files.clearAll();
  await createSessionStorage(device.secrets, storage).writeSession(token, {
    memberId,
    restriction: null,
  });
}

function DocumentRoot({ children }: { children: ReactNode }) {
  const lang = useLocale();
  const dir = useDirection();
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);

  // react-native-web resolves start and end styles by the nearest `dir` prop.
  return (
    <View style={styles.root} {...{ dir }}>
      {children}
    </View>
  );
}

/** The browser's entry point: the phone app with the browser's stand-ins handed in. */
export async function createPreviewApp() {
  const device = await createBrowserDevice();
  window.previewDevice = device;
  await applyNextSession(device);

  const serverUrl =
    sessionStorage.getItem(SERVER_URL_STORAGE_KEY) ??
    import.meta.env.VITE_SERVER_URL;
  const App = createApp({
    device,
    serverUrl,
    transport: createHttpTransport(serverUrl),
    createSocket: createIoSocket,
    fonts: {
      title: '"Roboto Condensed Variable", sans-serif',
      body: '"Roboto Variable", sans-serif',
    },
  });

  return function PreviewApp() {
    return (
      <LocaleProvider>
        <DocumentRoot>
          <App />
        </DocumentRoot>
      </LocaleProvider>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
