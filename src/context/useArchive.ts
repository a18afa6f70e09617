import {useEffect, useState} from 'react';
import {useStore} from './ServicesContext';

export interface Loaded<T> {
  /** Undefined until the first read ends. */
  value: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** Reads from the history, and again after each change to the stock. */
export function useArchive<T>(read: () => Promise<T>): Loaded<T> {
  const items = useStore(state => state.items);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<Omit<Loaded<T>, 'retry'>>({
    value: undefined,
    failed: false,
  });

  useEffect(() => {
    let latest = true;
    read().then(
      value => latest && setResult({value, failed: false}),
      () => latest && setResult({value: undefined, failed: true}),
    );
    return () => {
      latest = false;
    };
  }, [read, items, attempt]);

  return {...result, retry: () => setAttempt(attempt + 1)};
}
