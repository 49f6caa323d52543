import type { MediaRef } from '@homefolk/contract';
import type { LocalMedia } from '../../device';
import type { ApiErrorCode } from '../../services/apiError';

/**
 * - `saving`: the entry and its files are being written to the device.
 * - `pending`: it waits for its turn, for the network or for an automatic retry.
 * - `sending`: an attempt is in flight.
 * - `failed`: it was refused, and waits for the member to retry or discard it.
 */
export type OutboxStatus = 'saving' | 'pending' | 'sending' | 'failed';

export interface OutboxEntry<Payload = unknown> {
  /** The idempotency key, which stays the same through every attempt. */
  clientId: string;
  /** Names the sender that delivers the entry. */
  kind: string;
  /** Entries with the same key are sent one at a time, by rising `sequence`. */
  queueKey: string;
  sequence: number;
  createdAt: string;
  payload: Payload;
  media: LocalMedia[];
  /** The leading items of `media` that the server already has. */
  uploadedMedia: MediaRef[];
  /** The uploaded fraction of `media`, from 0 to 1. */
  uploadProgress: number;
  status: OutboxStatus;
  /** The cause of the latest failed attempt. */
  errorCode: ApiErrorCode | null;
}

export interface OutboxInput<Payload> {
  queueKey: string;
  payload: Payload;
  /** The outbox keeps its own copies of these files. */
  media?: LocalMedia[];
}
