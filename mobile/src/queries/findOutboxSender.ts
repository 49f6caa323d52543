import { chatOutboxSenders } from './chat/outboxSenders';
import { feedOutboxSenders } from './feed/outboxSenders';
import type { OutboxSender } from './outboxSender';
import { receiptSender } from './premium/receiptSender';

const senders: OutboxSender[] = [
  ...chatOutboxSenders,
  ...feedOutboxSenders,
  receiptSender,
];

export function findOutboxSender(kind: string): OutboxSender {
  const sender = senders.find(candidate => candidate.kind === kind);
  if (!sender) {
    throw new Error(`No outbox sender is registered for kind "${kind}"`);
  }
  return sender;
}
