import {useEffect, useState} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * False just after mounting and after `resetKey` changes. It guards a control that appears under
 * the finger against the second tap of a double tap.
 */
export function useIsPastDoubleTap(resetKey = false): boolean {
  const [elapsedKey, setElapsedKey] = useState<boolean | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setElapsedKey(resetKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => {
      clearTimeout(timer);
      setElapsedKey(null);
    };
  }, [resetKey]);
  return elapsedKey === resetKey;
}
