import {createLocalMoment, SECOND_MS} from '../../models';
import {useStore} from '../../services/hooks/store';
import {device} from '../preview/browser-device';
import {RecordList} from './controls';

function formatTime(epochMs: number): string {
  return createLocalMoment(epochMs).format('YYYY-MM-DD HH:mm');
}

export function DeviceRecords() {
  const {workoutsByKey, notifications, widgetSnapshot, systemCalls} =
    useStore(device);
  return (
    <>
      <RecordList
        title="Workouts"
        lines={Object.values(workoutsByKey)
          .map(
            ({startedAt, endedAt}) =>
              `${formatTime(Date.parse(startedAt))}, ${(Date.parse(endedAt) - Date.parse(startedAt)) / SECOND_MS} s`,
          )
          .sort()
          .reverse()}
      />
      <RecordList
        title="Reminders"
        lines={notifications
          .map(
            ({at, text, isCancelled}) =>
              `${formatTime(Date.parse(at))}${isCancelled ? ' (cancelled)' : ''}: ${text}`,
          )
          .reverse()}
      />
      <RecordList
        title="Widget timeline"
        lines={(widgetSnapshot?.entries ?? []).map(
          ({endEpochMs, title, valueText, sourceText, ageText}) =>
            [
              endEpochMs && `Until ${formatTime(endEpochMs)}`,
              title,
              valueText,
              sourceText,
              ageText,
            ]
              .filter(Boolean)
              .join(' · '),
        )}
      />
      <RecordList title="System calls" lines={[...systemCalls].reverse()} />
    </>
  );
}
