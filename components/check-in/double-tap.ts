import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 800;

/**
 * False just after mounting. Check out appears where Start was, and the second tap of a double tap
 * would otherwise end the check-in unnoticed.
 */
export function useIsPastDoubleTap(): boolean {
  const [isPastDoubleTap, setIsPastDoubleTap] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsPastDoubleTap(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isPastDoubleTap;
}
