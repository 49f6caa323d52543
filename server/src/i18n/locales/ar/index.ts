import legal from '@homefolk/contract/data/legal/ar.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/ar.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const ar = { accounts, legal, notificationText, privacy };
