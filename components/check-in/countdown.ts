import {formatDurationText, SECOND_MS} from '../../models';
import {useServerClockValue} from '../../services/hooks/check-in';

/** Returns the time left as M:SS, and 0:00 from the deadline. */
export function useCountdownText(dueEpochMs: number): string {
  const remainingSec = useServerClockValue(nowEpochMs =>
    Math.max(0, Math.floor((dueEpochMs - nowEpochMs) / SECOND_MS)),
  );
  const {minutes, seconds} = formatDurationText(remainingSec);
  return `${minutes}:${seconds}`;
}
