import type { Store } from '@homefolk/contract/rules/premium';
import { loadSettingFile, type Settings } from '../../settings';
import { createAppStore, type AppleNotificationChecker } from './appStore';
import { createGooglePlay, type GoogleRefundSource } from './googlePlay';
import { serviceAccountSchema } from './googlePlayApi';
import type { ReceiptChecker } from './receiptChecker';

const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';

export interface ReceiptGateways {
  receiptCheckers: Partial<Record<Store, ReceiptChecker>>;
  appleNotifications?: AppleNotificationChecker;
  googleRefunds?: GoogleRefundSource;
}

export function createReceiptGateways(settings: Settings): ReceiptGateways {
  const {
    APP_STORE_BUNDLE_ID: bundleId = '',
    APP_STORE_APP_ID: appId = 0,
    GOOGLE_PLAY_PACKAGE_NAME: packageName = '',
    ACCEPT_TEST_PURCHASES: acceptsTestPurchases,
  } = settings;
  const apple = loadSettingFile(
    settings,
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    rootCertificate =>
      createAppStore({
        rootCertificate,
        bundleId,
        appId,
        acceptsTestPurchases,
      }),
  );
  const google = loadSettingFile(
    settings,
    'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE',
    content =>
      createGooglePlay({
        apiUrl: GOOGLE_PLAY_API_URL,
        serviceAccount: serviceAccountSchema.parse(
          JSON.parse(content.toString()),
        ),
        packageName,
        acceptsTestPurchases,
      }),
  );
  return {
    receiptCheckers: { apple, google },
    appleNotifications: apple,
    googleRefunds: google,
  };
}
