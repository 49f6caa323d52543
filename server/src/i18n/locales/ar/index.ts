import accounts from './accounts.json' with { type: 'json' };
import notifications from './notifications.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const ar = { accounts, notifications, privacy };
