import { getErrorCode } from '@/services/ServiceError';

/** Each way that a purchase or a restore ends without Pro, other than the user cancelling. */
export const PURCHASE_MESSAGES = {
  pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  purchaseFailed: 'Your purchase didn’t go through. Try again.',
  failed: 'The store couldn’t do that just now. Try again.',
  nothingToRestore: 'There’s no purchase to restore on this store account.',
  unreachable: 'Frieze can’t reach the store. Check your connection and try again.',
};

export type PurchaseProblem = keyof typeof PURCHASE_MESSAGES;

export function getPurchaseProblem(error: unknown): PurchaseProblem {
  return getErrorCode(error) === 'offline' ? 'unreachable' : 'failed';
}
