import type { Unsubscribe } from '@/services/systemServices';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  /** Returns false when there is no listener. */
  emit(value: Value): boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      const currentListeners = [...listeners];
      for (const listener of currentListeners) listener(value);
      return currentListeners.length > 0;
    },
  };
}
