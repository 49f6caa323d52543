import legal from '@homefolk/contract/data/legal/bn.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/bn.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const bn = { accounts, legal, notificationText, privacy };
