import { ACCOUNT_TOURS } from './account';
import { CHAT_TOURS } from './chat';
import { FEED_TOURS } from './feed';
import { MEDIA_TOURS } from './media';
import { PEOPLE_TOURS } from './people';
import { SAFETY_TOURS } from './safety';
import { SIGN_UP_TOURS } from './signUp';
import { STATE_TOURS } from './states';

export const TOURS = [
  ...SIGN_UP_TOURS,
  ...PEOPLE_TOURS,
  ...CHAT_TOURS,
  ...MEDIA_TOURS,
  ...FEED_TOURS,
  ...ACCOUNT_TOURS,
  ...SAFETY_TOURS,
  ...STATE_TOURS,
];
