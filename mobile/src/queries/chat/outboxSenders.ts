import type { OutboxSender } from '../outboxSender';

export const chatOutboxSenders: OutboxSender[] = [];
