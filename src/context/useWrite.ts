import {useRef, useState} from 'react';
import {failureLabel} from '../utils/labels';
import {useText} from './LanguageContext';

interface Writing {
  /** Runs a write, unless one is under way: a double tap saves once. */
  write: (work: () => Promise<unknown>) => Promise<void>;
  /** Why the latest write was refused or failed, in words for the user. */
  failure: string | null;
  clearFailure: () => void;
}

export function useWrite(): Writing {
  const text = useText();
  const busy = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);
  const clearFailure = (): void => setFailure(null);

  async function write(work: () => Promise<unknown>): Promise<void> {
    if (busy.current) {
      return;
    }
    busy.current = true;
    clearFailure();
    try {
      await work();
    } catch (error) {
      setFailure(failureLabel(error, text));
    } finally {
      busy.current = false;
    }
  }

  return {write, failure, clearFailure};
}
