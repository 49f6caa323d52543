import type { OutboxSender } from '../outboxSender';

export const feedOutboxSenders: OutboxSender[] = [];
