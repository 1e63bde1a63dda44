import {createDayMoment, parseIsoDate} from './calendar';

export const SEASON_KINDS = ['winter', 'summer'] as const;
export type SeasonKind = (typeof SEASON_KINDS)[number];

export interface Season {
  /** Kind and start year, such as `winter-2026`. */
  id: string;
  kind: SeasonKind;
  startYear: number;
  firstDayIndex: number;
  lastDayIndex: number;
}

const MAY = 4;
const OCTOBER = 9;

function createSeason(kind: SeasonKind, startYear: number): Season {
  const isWinter = kind === 'winter';
  return {
    id: `${kind}-${startYear}`,
    kind,
    startYear,
    firstDayIndex: parseIsoDate(`${startYear}-${isWinter ? '10' : '05'}-01`),
    lastDayIndex: parseIsoDate(
      isWinter ? `${startYear + 1}-04-30` : `${startYear}-09-30`,
    ),
  };
}

export function getSeason(dayIndex: number): Season {
  const day = createDayMoment(dayIndex);
  if (day.month() < MAY) {
    return createSeason('winter', day.year() - 1);
  }
  return createSeason(day.month() < OCTOBER ? 'summer' : 'winter', day.year());
}

export function getCurrentOrNextSeason(
  kind: SeasonKind,
  dayIndex: number,
): Season {
  const season = getSeason(dayIndex);
  return season.kind === kind ? season : getSeason(season.lastDayIndex + 1);
}
