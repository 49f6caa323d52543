import { chatOutboxSenders } from './chat/outboxSenders';
import { feedOutboxSenders } from './feed/outboxSenders';
import type { OutboxSender } from './outboxSender';

const senders = [...chatOutboxSenders, ...feedOutboxSenders];

export function findOutboxSender(kind: string): OutboxSender {
  const sender = senders.find(candidate => candidate.kind === kind);
  if (!sender) {
    throw new Error(`No outbox sender is registered for kind "${kind}"`);
  }
  return sender;
}
