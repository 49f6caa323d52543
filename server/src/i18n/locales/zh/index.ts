import legal from '@homefolk/contract/data/legal/zh.json' with { type: 'json' };
import notificationText from '@homefolk/contract/data/notificationText/zh.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };

export const zh = { accounts, legal, notificationText, privacy };
