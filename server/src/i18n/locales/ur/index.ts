import legal from '@homefolk/contract/data/legal/ur.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/ur.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const ur = { accounts, legal, notificationText, privacy };
