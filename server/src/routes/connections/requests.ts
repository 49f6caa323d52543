import { requestRoutes } from '@homefolk/contract';
import { getRequestAllowance } from '../../services/connections/allowance';
import {
  acceptRequest,
  declineRequest,
  withdrawRequest,
} from '../../services/connections/answerRequest';
import {
  countIncomingRequests,
  listIncomingRequests,
  listOutgoingRequests,
} from '../../services/connections/requestLists';
import { sendRequest } from '../../services/connections/sendRequest';
import { defineResourceRouter } from '../resourceRouter';

export const requestRouter = defineResourceRouter(requestRoutes, {
  'POST /requests': ({ context, viewer, body }) =>
    sendRequest(context, viewer.id, body),
  'GET /requests/incoming': ({ context, viewer, query }) =>
    listIncomingRequests(context, viewer.id, query),
  'GET /requests/incoming/count': ({ context, viewer }) =>
    countIncomingRequests(context, viewer.id),
  'GET /requests/outgoing': ({ context, viewer, query }) =>
    listOutgoingRequests(context, viewer.id, query.cursor),
  'GET /requests/allowance': ({ context, viewer }) =>
    getRequestAllowance(context, viewer.id),
  'POST /requests/:id/accept': ({ context, viewer, params }) =>
    acceptRequest(context, viewer.id, params.id),
  'POST /requests/:id/decline': ({ context, viewer, params }) =>
    declineRequest(context, viewer.id, params.id),
  'POST /requests/:id/withdraw': ({ context, viewer, params }) =>
    withdrawRequest(context, viewer.id, params.id),
});
