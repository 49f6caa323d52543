import accounts from './accounts.json';
import notifications from './notifications.json';
import privacy from './privacy.json';

export const ar = { accounts, notifications, privacy };
