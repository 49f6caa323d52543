import legal from '@homefolk/contract/data/legal/es.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/es.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const es = { accounts, legal, notificationText, privacy };
