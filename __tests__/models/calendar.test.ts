import fc from 'fast-check';
import {
  createLocalMoment,
  formatIsoDate,
  formatTimeOfDay,
  getDayIndex,
  getIsoWeekNumber,
  getSeason,
  getWeekIndex,
  parseLocalTime,
} from '../../models';
import {PROPERTY_SEED} from '../support/records';

const intlFormat = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Oslo',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('date and time agree with Intl, and the week with moment, from 1981 to 2079', () => {
  fc.assert(
    fc.property(
      fc.integer({min: Date.UTC(1981, 0), max: Date.UTC(2080, 0)}),
      epochMs => {
        const dayIndex = getDayIndex(epochMs);
        expect(`${formatIsoDate(dayIndex)} ${formatTimeOfDay(epochMs)}`).toBe(
          intlFormat.format(epochMs),
        );
        expect(getIsoWeekNumber(getWeekIndex(dayIndex))).toBe(
          createLocalMoment(epochMs).isoWeek(),
        );
      },
    ),
    {seed: PROPERTY_SEED, numRuns: 2000},
  );
});

test.each([
  ['2026-09-30T23:59', 'summer-2026'],
  ['2026-10-01T00:00', 'winter-2026'],
  ['2027-04-30T23:59', 'winter-2026'],
  ['2027-05-01T00:00', 'summer-2027'],
])('%s is in season %s', (localTime, expectedId) => {
  expect(getSeason(getDayIndex(parseLocalTime(localTime))).id).toBe(expectedId);
});
