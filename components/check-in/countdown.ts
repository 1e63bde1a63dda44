import {formatDurationText, SECOND_MS} from '../../models';
import {useClockValue} from '../../services/hooks/time';

/** Returns the time left as M:SS, and 0:00 from the deadline. */
export function useCountdownText(dueEpochMs: number): string {
  const remainingSec = useClockValue(nowEpochMs =>
    Math.max(0, Math.floor((dueEpochMs - nowEpochMs) / SECOND_MS)),
  );
  const {minutes, seconds} = formatDurationText(remainingSec);
  return `${minutes}:${seconds}`;
}
