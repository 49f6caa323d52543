import { ACCOUNT_TOURS } from './account';
import { CHAT_TOURS } from './chat';
import { FEED_TOURS } from './feed';
import { PEOPLE_TOURS } from './people';
import { SAFETY_TOURS } from './safety';
import { SIGN_UP_TOURS } from './signUp';

export const TOURS = [
  ...SIGN_UP_TOURS,
  ...PEOPLE_TOURS,
  ...CHAT_TOURS,
  ...FEED_TOURS,
  ...ACCOUNT_TOURS,
  ...SAFETY_TOURS,
];
