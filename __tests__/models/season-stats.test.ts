import fc from 'fast-check';
import {
  buildDipHistory,
  computeDipTotals,
  computeSeasonStats,
  computeStreakFigures,
  computeWeeklyCounts,
  createLocalMoment,
  DAY_MS,
  findColdestDip,
  formatTimestamp,
  getDayIndex,
  getSeason,
  parseIsoDate,
  parseLocalTime,
  rankMembers,
  resolveSeasonStats,
  summarizeHistory,
} from '../../models';
import {createDip, PROPERTY_SEED} from '../support/records';

const NOW = parseLocalTime('2027-01-07T12:00');

describe('streak', () => {
  test.each([
    [['2026-12-23', '2027-01-01', '2027-01-04'], '2027-01-07', 3],
    [['2026-12-23', '2027-01-04'], '2027-01-07', 1],
    [['2027-01-05', '2027-01-11T00:30'], '2027-01-13', 2],
    [['2026-11-04', '2026-11-11', '2026-11-18'], '2026-11-29T23:59', 3],
    [['2026-11-04', '2026-11-11', '2026-11-18'], '2026-11-30T00:00', 0],
    [['2026-09-22', '2026-09-29', '2026-10-06'], '2026-10-07', 3],
    [['2027-01-05', '2027-01-12'], '2027-01-07', 1],
    [[], '2027-01-07', 0],
  ])('dips %j viewed at %s give %i', (localTimes, localNow, expectedWeeks) => {
    const dips = localTimes.map(localTime => createDip(localTime));
    expect(computeSeasonStats(dips, parseLocalTime(localNow)).streakWeeks).toBe(
      expectedWeeks,
    );
  });

  test('the figures include the longest streak and the recent weeks', () => {
    const dates = [
      '2026-11-04',
      '2026-11-11',
      '2026-11-18',
      '2026-12-29',
      '2026-12-30',
    ];
    const history = buildDipHistory(dates.map(date => createDip(date)));
    const {recentWeeks, ...streaks} = computeStreakFigures(
      history,
      getDayIndex(NOW),
    );
    expect(streaks).toEqual({streakWeeks: 1, longestStreakWeeks: 3});
    expect(recentWeeks.map(week => week.dipCount)).toEqual([
      1, 0, 0, 0, 0, 0, 2, 0,
    ]);
  });
});

test.each([
  [[3, 1], 1],
  [[3, 0], 0],
  [[3, null], 3],
  [[-1.5, 0], -1.5],
  [[null, null], undefined],
])(
  'of dips at %j °C, both count and the coldest is %s',
  (temperatures, expectedTempC) => {
    const dips = temperatures.map(waterTempC =>
      createDip('2027-01-05', {waterTempC}),
    );
    dips.push(
      createDip('2026-09-30', {waterTempC: -2}),
      createDip('2027-01-05', {waterTempC: -2, deleted: true}),
    );
    expect(findColdestDip(dips, NOW)?.waterTempC).toBe(expectedTempC);
    expect(computeSeasonStats(dips, NOW).dips).toBe(2);
  },
);

test('three dips in one morning are three dips and one active day', () => {
  const dips = ['07:30', '06:05', '08:00'].map((time, index) =>
    createDip(`2027-01-05T${time}`, {sauna: index === 0}),
  );
  expect(computeSeasonStats(dips, NOW)).toEqual({
    season: 'winter-2026',
    dips: 3,
    activeDays: 1,
    streakWeeks: 1,
    earliestDipTime: '06:05',
  });
  expect(computeDipTotals(buildDipHistory(dips).entries)).toMatchObject({
    totalDurationSec: 360,
    saunaShare: 1 / 3,
  });
});

test('a week that spans two seasons counts each dip in its own season', () => {
  const history = buildDipHistory(
    ['2026-09-30', '2026-10-01', '2026-10-02'].map(date => createDip(date)),
  );
  expect(
    computeWeeklyCounts(history, getSeason(parseIsoDate('2026-10-01')))[0]
      .dipCount,
  ).toBe(2);
  expect(
    computeWeeklyCounts(history, getSeason(parseIsoDate('2026-09-30'))).at(-1)
      .dipCount,
  ).toBe(1);
});

function computeReferenceStats(dips, nowEpochMs) {
  const getSeasonKey = time =>
    time.month() >= 4 && time.month() <= 8
      ? `summer-${time.year()}`
      : `winter-${time.clone().subtract(4, 'months').year()}`;
  const now = createLocalMoment(nowEpochMs);
  const times = dips
    .filter(dip => !dip.deleted)
    .map(dip => createLocalMoment(Date.parse(dip.startedAt)));
  const seasonTimes = times.filter(
    time => getSeasonKey(time) === getSeasonKey(now),
  );
  const weekKeys = new Set(times.map(time => time.format('GGGG-WW')));
  const hasDip = weeksAgo =>
    weekKeys.has(now.clone().subtract(weeksAgo, 'weeks').format('GGGG-WW'));
  let streakWeeks = 0;
  while (hasDip(streakWeeks + (hasDip(0) ? 0 : 1))) {
    streakWeeks++;
  }
  return {
    season: getSeasonKey(now),
    dips: seasonTimes.length,
    streakWeeks,
    activeDays: new Set(seasonTimes.map(time => time.format('YYYY-MM-DD')))
      .size,
    earliestDipTime:
      seasonTimes.map(time => time.format('HH:mm')).sort()[0] ?? null,
  };
}

test('the statistics, also from an older stored summary, equal a reference implementation', () => {
  const epochMsArbitrary = fc.integer({
    min: Date.UTC(2026, 8, 1),
    max: Date.UTC(2027, 0, 20),
  });
  const dipArbitrary = fc.record({
    startedAt: fc.noBias(epochMsArbitrary).map(formatTimestamp),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(dipArbitrary, {maxLength: 80, size: 'max'}),
      epochMsArbitrary,
      fc.integer({min: 0, max: 150 * DAY_MS}),
      (dips, syncEpochMs, idleMs) => {
        const summary = JSON.parse(
          JSON.stringify(
            summarizeHistory(buildDipHistory(dips), getDayIndex(syncEpochMs)),
          ),
        );
        expect(computeSeasonStats(dips, syncEpochMs)).toEqual(
          computeReferenceStats(dips, syncEpochMs),
        );
        expect(
          resolveSeasonStats(summary, getDayIndex(syncEpochMs + idleMs)),
        ).toEqual(computeReferenceStats(dips, syncEpochMs + idleMs));
      },
    ),
    {seed: PROPERTY_SEED, numRuns: 300},
  );
});

test('tied members share a rank, and a member without dips has the last earliest dip', () => {
  const members = [
    {userId: 'a', dips: 0, earliestDipTime: null},
    {userId: 'b', dips: 5, earliestDipTime: '07:00'},
    {userId: 'c', dips: 5, earliestDipTime: '00:00'},
  ];
  const listRanks = metric =>
    rankMembers(members, metric).map(
      ({member, rank}) => `${rank}${member.userId}`,
    );
  expect(listRanks('dips')).toEqual(['1b', '1c', '3a']);
  expect(listRanks('earliestDipTime')).toEqual(['1c', '2b', '3a']);
});
