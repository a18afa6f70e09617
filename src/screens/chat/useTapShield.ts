import {useCallback, useEffect, useState} from 'react';

export const DOUBLE_TAP_MS = 300;

/**
 * A chip's reply slides new chips under the finger. Raising the shield keeps
 * the second half of a double tap off them.
 */
export function useTapShield(): [shielded: boolean, raise: () => void] {
  const [shielded, setShielded] = useState(false);
  useEffect(() => {
    if (shielded) {
      const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [shielded]);
  return [shielded, useCallback(() => setShielded(true), [])];
}
