import legal from '@homefolk/contract/data/legal/uk.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/uk.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const uk = { accounts, legal, notificationText, privacy };
