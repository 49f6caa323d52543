import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../../server/src/context';
import { sendMessage } from '../../../server/src/services/chat/storeMessages';
import { acceptRequest } from '../../../server/src/services/connections/answerRequest';
import { sendRequest } from '../../../server/src/services/connections/sendRequest';
import { createComment } from '../../../server/src/services/feed/createComment';
import { createPost } from '../../../server/src/services/feed/createPost';
import { updatePost } from '../../../server/src/services/feed/updatePost';
import { createGroup } from '../../../server/src/services/groups/createGroup';
import { createPastContext, type SeedIds } from '../seedStep';
import type { SeedTarget } from './cases';

/** Connects the two members, sends the lines, and returns the id of the reported one. */
async function createConversation(
  context: Context,
  ids: SeedIds,
  authorId: string,
  target: Extract<SeedTarget, { type: 'message' }>,
): Promise<string> {
  const { note, lines, reportedIndex } = target;
  const toId = ids.get(target.recipient);
  const getLineContext = (index: number) =>
    createPastContext(context, (lines.length - index) * MINUTE_MS);
  const request = await sendRequest(getLineContext(-1), authorId, {
    toId,
    note,
  });
  const { chatChannelId: channelId } = await acceptRequest(
    getLineContext(-1),
    toId,
    request.id,
  );

  let reportedId = '';
  for (const [index, [sender, body]] of lines.entries()) {
    const { ack } = await sendMessage(getLineContext(index), {
      type: 'text',
      channelId,
      senderId: ids.get(sender),
      body,
      clientId: randomUUID(),
    });
    if (index === reportedIndex) {
      reportedId = ack.id;
    }
  }
  return reportedId;
}

/** Creates the content that will be reported, and returns its id. */
export async function createTarget(
  context: Context,
  ids: SeedIds,
  authorId: string,
  target: SeedTarget,
): Promise<string> {
  const clientId = randomUUID();
  switch (target.type) {
    case 'user':
      return authorId;
    case 'post': {
      const { id } = await createPost(context, authorId, {
        clientId,
        text: target.text,
        mediaKeys: [],
      });
      if (target.editedText) {
        await updatePost(context, authorId, id, { text: target.editedText });
      }
      return id;
    }
    case 'comment': {
      const { id } = await createComment(
        context,
        authorId,
        ids.get(target.post),
        { clientId, text: target.text },
      );
      return id;
    }
    case 'group': {
      const { id } = await createGroup(context, authorId, {
        ...target,
        listed: true,
        memberIds: [],
      });
      return id;
    }
    case 'request': {
      const { id } = await sendRequest(context, authorId, {
        toId: ids.get(target.recipient),
        note: target.note,
      });
      return id;
    }
    case 'message':
      return createConversation(context, ids, authorId, target);
  }
}
