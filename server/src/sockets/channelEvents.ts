import { chatClientEvents, type ClientEvents } from '@homefolk/contract';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { parseInput, toApiError } from '../apiError';
import type { Context } from '../context';
import { requireMembership } from '../services/chat/channelAccess';
import { announceTyping } from '../services/chat/typing';
import { getOpenChannelRoom } from './rooms';
import type { MemberSocket } from './socketServer';

const MAX_EVENTS_PER_MINUTE = 300;

type ChannelEvent = Exclude<keyof ClientEvents, 'message:send'>;
type ChannelEventHandler = (
  context: Context,
  socket: MemberSocket,
  channelId: string,
) => Promise<void> | void;

/** A socket has at most one open channel. The room grants nothing: each broadcast checks membership. */
function setOpenChannel(
  socket: MemberSocket,
  channelId: string | undefined,
): void {
  const { userId, openChannelId } = socket.data;
  if (openChannelId) {
    void socket.leave(getOpenChannelRoom(userId, openChannelId));
  }
  if (channelId) {
    void socket.join(getOpenChannelRoom(userId, channelId));
  }
  socket.data.openChannelId = channelId;
}

const handlers: Record<ChannelEvent, ChannelEventHandler> = {
  async 'channel:join'(context, socket, channelId) {
    setOpenChannel(socket, channelId);
    await requireMembership(context, socket.data.userId, channelId);
  },
  'channel:leave'(_context, socket, channelId) {
    if (socket.data.openChannelId === channelId) {
      setOpenChannel(socket, undefined);
    }
  },
  'channel:typing': (context, socket, channelId) =>
    announceTyping(context, socket.data.userId, channelId),
};

/** Never rejects. The result goes to the client's callback, if its last argument is one. */
async function handleEvent(
  context: Context,
  socket: MemberSocket,
  event: ChannelEvent,
  args: unknown[],
): Promise<void> {
  const callback = args.at(-1);
  const respond = typeof callback === 'function' ? callback : undefined;
  try {
    await context.rateLimiter.consume(event, socket.data.userId, {
      maxCount: MAX_EVENTS_PER_MINUTE * context.settings.RATE_LIMIT_MULTIPLIER,
      windowMs: MINUTE_MS,
    });
    const { channelId } = parseInput(chatClientEvents[event].payload, args[0]);
    await handlers[event](context, socket, channelId);
    respond?.({ ok: true });
  } catch (error) {
    const body = toApiError(error, context.logger).toBody();
    respond?.({ ok: false, error: body });
  }
}

export function listenForChannelEvents(
  context: Context,
  socket: MemberSocket,
): void {
  for (const event of [
    'channel:join',
    'channel:leave',
    'channel:typing',
  ] as const) {
    socket.on(
      event,
      (...args) => void handleEvent(context, socket, event, args),
    );
  }
}
