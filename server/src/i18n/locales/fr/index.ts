import legal from '@homefolk/contract/data/legal/fr.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/fr.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const fr = { accounts, legal, notificationText, privacy };
