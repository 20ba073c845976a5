import { useSyncExternalStore } from 'react';

import type { Observable } from '../services/observable';

/** Returns the current value, and re-renders when it changes. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
