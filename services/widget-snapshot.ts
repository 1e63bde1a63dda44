import {
  computeWaterTimeline,
  type Forecast,
  type Spot,
  type UserReading,
} from '../models';
import type {Translator} from '../translation';
import type {Formatter} from '../translation/formatter';
import type {WidgetEntry, WidgetSnapshot} from './interfaces';

type EntryContent = Omit<WidgetEntry, 'endEpochMs'>;

interface WidgetInputs {
  spot: Pick<Spot, 'id' | 'name' | 'type'>;
  forecast: Forecast | undefined;
  readings: readonly UserReading[];
  paidUntil: string | null;
}

function createLockedEntry(t: Translator, startEpochMs: number): EntryContent {
  return {
    startEpochMs,
    isLocked: true,
    title: t('appName'),
    valueText: '',
    sourceText: t('widget.locked'),
    ageText: '',
  };
}

function createSnapshot(entries: EntryContent[]): WidgetSnapshot {
  return {
    version: 1,
    entries: entries.map((entry, index) => ({
      ...entry,
      endEpochMs: entries[index + 1]?.startEpochMs ?? null,
    })),
  };
}

export function createLockedSnapshot(t: Translator): WidgetSnapshot {
  return createSnapshot([createLockedEntry(t, 0)]);
}

/** The timeline ends with a locked entry at `paidUntil`, so a lapse needs no run of the app. */
export function createWidgetSnapshot(
  {spot, forecast, readings, paidUntil}: WidgetInputs,
  nowEpochMs: number,
  t: Translator,
  formatter: Formatter,
): WidgetSnapshot {
  const lockEpochMs = paidUntil === null ? 0 : Date.parse(paidUntil);
  const observations = forecast?.observations ?? [];
  const ageText = forecast
    ? t('widget.updated', {
        time: formatter.formatWeekdayTime(Date.parse(forecast.fetchedAt)),
      })
    : '';
  const timeline =
    lockEpochMs > nowEpochMs
      ? computeWaterTimeline({spot, observations, readings}, nowEpochMs)
      : [];
  return createSnapshot([
    ...timeline
      .filter(entry => entry.startEpochMs < lockEpochMs)
      .map(({startEpochMs, temperature}) => ({
        startEpochMs,
        isLocked: false,
        title: spot.name,
        valueText: formatter.formatDegrees(temperature?.tempC ?? null),
        sourceText: temperature
          ? formatter.formatSource(temperature)
          : t('widget.noValue'),
        ageText: temperature?.source === 'estimate' ? ageText : '',
      })),
    createLockedEntry(t, lockEpochMs),
  ]);
}
