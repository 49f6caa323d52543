import legal from '@homefolk/contract/data/legal/hi.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/hi.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const hi = { accounts, legal, notificationText, privacy };
