import {formatTimeOfDay, parseLocalTime} from '../../models';
import {createWidgetSnapshot} from '../../services/widget-snapshot';
import {getTranslator} from '../../translation';
import {getFormatter} from '../../translation/formatter';
import {
  createObservations,
  createReading,
  createTimestamp,
  SEA_SPOT,
} from '../support/records';

function listEntries(paidUntil) {
  const inputs = {
    spot: SEA_SPOT,
    forecast: {
      fetchedAt: createTimestamp('2027-01-07T06:50'),
      observations: createObservations('2027-01-07T07:00', [6.1, 6.1, 5.9]),
    },
    readings: [createReading('2027-01-07T02:00', 0)],
    paidUntil,
  };
  return createWidgetSnapshot(
    inputs,
    parseLocalTime('2027-01-07T07:10'),
    getTranslator('en'),
    getFormatter('en', 'C'),
  ).entries;
}

test('the timeline moves from reading to estimate to no value, and locks when the entitlement ends', () => {
  const entries = listEntries(createTimestamp('2027-01-07T12:00'));
  expect(
    entries.map(entry => [
      entry.valueText,
      entry.sourceText,
      entry.ageText,
      entry.endEpochMs && formatTimeOfDay(entry.endEpochMs),
    ]),
  ).toEqual([
    ['0.0°', 'your reading, 02:00', '', '08:00'],
    ['6.1°', 'estimate', 'Updated Thu 06:50', '08:30'],
    ['5.9°', 'estimate', 'Updated Thu 06:50', '10:30'],
    ['—', 'Open Isvak to update', '', '12:00'],
    ['', 'Widgets come with Isvak Plus', '', null],
  ]);
});

test.each([null, createTimestamp('2027-01-07T07:00')])(
  'paidUntil %s gives a locked widget without the spot',
  paidUntil => {
    expect(listEntries(paidUntil)).toMatchObject([
      {isLocked: true, title: 'Isvak', valueText: ''},
    ]);
  },
);
