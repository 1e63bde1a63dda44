import {
  buildDipHistory,
  computePlanProgress,
  formatIsoDate,
  getCurrentOrNextSeason,
  parseIsoDate,
} from '../../models';
import {createDip} from '../support/records';

const WINTER = getCurrentOrNextSeason('winter', parseIsoDate('2027-01-07'));
const SUMMER = getCurrentOrNextSeason('summer', parseIsoDate('2027-01-07'));
const PLAN = {goal: 3, weekdays: [0, 4]};

test.each([
  ['today is a planned day', WINTER, [], '2027-01-07', [3, '2027-01-07', 0]],
  [
    'today has a dip',
    WINTER,
    ['2027-01-07', '2026-09-30'],
    '2027-01-07',
    [2, '2027-01-10', 0],
  ],
  [
    'the goal is exceeded',
    WINTER,
    Array(4).fill('2026-12-01'),
    '2027-01-08',
    [0, '2027-01-10', 0],
  ],
  ['too few days remain', WINTER, [], '2027-04-26', [3, '2027-04-29', 2]],
  [
    'the last planned day has passed',
    WINTER,
    [],
    '2027-04-30',
    [3, undefined, 3],
  ],
  [
    'the season has not started',
    SUMMER,
    ['2027-01-05'],
    '2027-01-07',
    [3, '2027-05-02', 0],
  ],
])(
  'remaining count, next date and shortfall when %s',
  (_, season, dipDates, today, expected) => {
    const history = buildDipHistory(dipDates.map(date => createDip(date)));
    const {remainingCount, upcomingDayIndexes, shortfallCount} =
      computePlanProgress(PLAN, season, history, parseIsoDate(today));
    expect([
      remainingCount,
      upcomingDayIndexes.map(formatIsoDate)[0],
      shortfallCount,
    ]).toEqual(expected);
  },
);
