import accounts from './accounts.json';
import notifications from './notifications.json';
import privacy from './privacy.json';

export const en = { accounts, notifications, privacy };
