import legal from '@homefolk/contract/data/legal/en.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/en.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const en = { accounts, legal, notificationText, privacy };
