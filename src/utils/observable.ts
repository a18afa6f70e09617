/** A value to read and watch, in the shape `useSyncExternalStore` takes. */
export interface Observable<T> {
  get: () => T;
  subscribe: (listener: () => void) => () => void;
}

export interface Cell<T> extends Observable<T> {
  set: (value: T) => void;
}

/** The value has changed whatever a listener does, and the others must hear. */
function notify(listener: () => void): void {
  try {
    listener();
  } catch (error) {
    console.error(error);
  }
}

export function createCell<T>(initial: T): Cell<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach(notify);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
