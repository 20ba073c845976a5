import { createEmitter } from './emitter';
import type { Unsubscribe } from './platform';

/** A value that screens read with `useObservable`. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(
  initialValue: Value,
): WritableObservable<Value> {
  let currentValue = initialValue;
  const emitter = createEmitter<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      emitter.emit(listener => listener());
    },
    subscribe: emitter.subscribe,
  };
}
