import { cacheMe, invalidateResources } from '..';
import type { StorePurchase } from '../../device';
import type { OutboxSender } from '../outboxSender';

export const RECEIPT_QUEUE_KEY = 'receipts';

/** The store has already charged the member, so the outbox resends a receipt until the server answers. */
export const receiptSender: OutboxSender<StorePurchase> = {
  kind: 'receipt',
  async send({ payload: { store, receipt } }, { api, queryClient, signal }) {
    cacheMe(
      queryClient,
      await api.request('POST /premium/receipts', {
        body: { store, receipt },
        signal,
      }),
    );
    invalidateResources(queryClient, ['me', 'discover', 'requests']);
  },
};
