import type { Unsubscribe } from './platform';

interface Emitter<Listener> {
  subscribe(listener: Listener): Unsubscribe;
  emit(notifyListener: (listener: Listener) => void): void;
}

export function createEmitter<Listener>(): Emitter<Listener> {
  const listeners = new Set<Listener>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: notifyListener => listeners.forEach(notifyListener),
  };
}
