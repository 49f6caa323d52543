import { useMutation, useQuery } from '@tanstack/react-query';
import { useMe, useOutbox } from '..';
import type { Billing, BillingCustomer, StorePurchase } from '../../device';
import { RECEIPT_QUEUE_KEY, receiptSender } from './receiptSender';

function useBillingCustomer(): BillingCustomer {
  const { id, currentCountry } = useMe();
  return { memberId: id, countryCode: currentCountry ?? '' };
}

function useEnqueueReceipt() {
  const { enqueue } = useOutbox(receiptSender);
  return (payload: StorePurchase) =>
    enqueue({ queueKey: RECEIPT_QUEUE_KEY, payload });
}

/** The key holds the member's country, so a move fetches the prices again. */
export function useProducts(billing: Billing) {
  const customer = useBillingCustomer();
  return useQuery({
    queryKey: ['products', customer],
    queryFn: () => billing.getProducts(customer),
  });
}

export function usePurchase(billing: Billing) {
  const customer = useBillingCustomer();
  const enqueueReceipt = useEnqueueReceipt();
  return useMutation({
    async mutationFn(productId: string) {
      const result = await billing.purchase(productId, customer);
      if (result.status === 'purchased') {
        await enqueueReceipt(result.purchase);
      }
      return result.status;
    },
  });
}

/** Resolves to the number of purchases that the store returned. */
export function useRestorePurchases(billing: Billing) {
  const enqueueReceipt = useEnqueueReceipt();
  return useMutation({
    async mutationFn() {
      const purchases = await billing.restore();
      await Promise.all(purchases.map(enqueueReceipt));
      return purchases.length;
    },
  });
}
