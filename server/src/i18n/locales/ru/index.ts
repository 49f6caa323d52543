import legal from '@homefolk/contract/data/legal/ru.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/ru.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const ru = { accounts, legal, notificationText, privacy };
