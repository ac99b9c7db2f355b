import type { Subscribe } from '../../src/adapters/device';

export function createEmitter<Value>(): { subscribe: Subscribe<Value>; emit: (value: Value) => void } {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
