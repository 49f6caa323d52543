import legal from '@homefolk/contract/data/legal/fil.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/fil.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const fil = { accounts, legal, notificationText, privacy };
