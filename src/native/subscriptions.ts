import type { Unsubscribe } from '../services/platform';

export function createUnsubscribe(
  ...subscriptions: { remove(): void }[]
): Unsubscribe {
  return () => subscriptions.forEach(subscription => subscription.remove());
}
