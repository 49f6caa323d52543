import { connectionRouter } from './connections';
import { memberProfileRouter } from './profiles';
import { requestRouter } from './requests';

export const connectionsRouters = [
  memberProfileRouter,
  requestRouter,
  connectionRouter,
];
