import { Platform } from 'react-native';
import Config from 'react-native-config';

export interface GoogleClientIds {
  /** The audience of the ID token on Android. */
  webClientId: string;
  iosClientId?: string;
}

/** Android signs in with Apple through Apple's web flow. */
export interface AppleWebClient {
  clientId: string;
  redirectUri: string;
}

export interface BuildSettings {
  serverUrl: string;
  hasMapsKey: boolean;
  googleClientIds?: GoogleClientIds;
  appleWebClient?: AppleWebClient;
}

function readGoogleClientIds(): GoogleClientIds | undefined {
  const webClientId = Config.GOOGLE_WEB_CLIENT_ID;
  const iosClientId = Config.GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
    return undefined;
  }
  return { webClientId, iosClientId };
}

function readAppleWebClient(): AppleWebClient | undefined {
  const clientId = Config.APPLE_SERVICES_ID;
  const redirectUri = Config.APPLE_REDIRECT_URI;
  return clientId && redirectUri ? { clientId, redirectUri } : undefined;
}

/** Reads the values that the native build took from `mobile/.env`. */
export function readBuildSettings(): BuildSettings {
  if (!Config.SERVER_URL) {
    throw new Error(
      'SERVER_URL is missing. Set it in mobile/.env and rebuild.',
    );
  }
  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY;
  return {
    serverUrl: Config.SERVER_URL.replace(/\/+$/, ''),
    hasMapsKey: Boolean(mapsKey),
    googleClientIds: readGoogleClientIds(),
    appleWebClient: readAppleWebClient(),
  };
}
