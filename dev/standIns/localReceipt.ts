export const LOCAL_RECEIPT_PREFIX = 'local:';

/** An unsigned receipt, which only the development server accepts. */
export interface LocalReceipt {
  transactionId: string;
  productId: string;
  memberId: string;
  purchasedAt: string;
}

export function encodeLocalReceipt(receipt: LocalReceipt): string {
  return LOCAL_RECEIPT_PREFIX + JSON.stringify(receipt);
}
