import {useSyncExternalStore} from 'react';
import {getDayIndex} from '../../models';
import {useServices} from '../contexts/services-context';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again when the passage of time changes the result of `selectValue`. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (nowEpochMs: number) => Value,
): Value {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(clock.getTime()),
  );
}

/** Returns the exact time of the render, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  useClockValue(nowEpochMs => Math.floor(nowEpochMs / intervalMs));
  return useServices().clock.getTime();
}

export function useTodayIndex(): number {
  return useClockValue(getDayIndex);
}
