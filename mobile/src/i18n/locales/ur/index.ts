import legal from '@homefolk/contract/data/legal/ur.json';
import notificationText from '@homefolk/contract/data/notificationText/ur.json';
import accounts from './accounts.json';
import chat from './chat.json';
import common from './common.json';
import connections from './connections.json';
import discovery from './discovery.json';
import errors from './errors.json';
import feed from './feed.json';
import groups from './groups.json';
import media from './media.json';
import notifications from './notifications.json';
import premium from './premium.json';
import privacy from './privacy.json';
import safety from './safety.json';
import shell from './shell.json';
import verification from './verification.json';

export const catalog = {
  accounts,
  chat,
  common,
  connections,
  discovery,
  errors,
  feed,
  groups,
  legal,
  media,
  notifications,
  notificationText,
  premium,
  privacy,
  safety,
  shell,
  verification,
};
