import legal from '@homefolk/contract/data/legal/pt.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/pt.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const pt = { accounts, legal, notificationText, privacy };
