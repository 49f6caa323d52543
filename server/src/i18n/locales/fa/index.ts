import legal from '@homefolk/contract/data/legal/fa.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/fa.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const fa = { accounts, legal, notificationText, privacy };
