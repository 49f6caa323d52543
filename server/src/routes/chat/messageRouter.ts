import { messageRoutes } from '@homefolk/contract';
import { deleteMessage, editMessage } from '../../services/chat/editing';
import { forwardMessage } from '../../services/chat/forwarding';
import { closePoll, setVote } from '../../services/chat/polls';
import { setReaction } from '../../services/chat/reactions';
import { defineResourceRouter } from '../resourceRouter';

export const messageRouter = defineResourceRouter(messageRoutes, {
  'PATCH /messages/:id': ({ context, viewer, params, body }) =>
    editMessage(context, viewer.id, params.id, body.body),
  'DELETE /messages/:id': ({ context, viewer, params }) =>
    deleteMessage(context, viewer.id, params.id),
  'PUT /messages/:id/reaction': ({ context, viewer, params, body }) =>
    setReaction(context, viewer.id, params.id, body.emoji),
  'PUT /messages/:id/vote': ({ context, viewer, params, body }) =>
    setVote(context, viewer.id, params.id, body.optionIndexes),
  'POST /messages/:id/close-poll': ({ context, viewer, params }) =>
    closePoll(context, viewer.id, params.id),
  'POST /messages/:id/forward': ({ context, viewer, params, body }) =>
    forwardMessage(context, viewer.id, params.id, body),
});
