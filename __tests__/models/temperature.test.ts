import {
  computeAxisRange,
  computeFeelsLikeTemperature,
  createTemperatureTextSchema,
  parseTemperature,
} from '../../models';
import {getFormatter} from '../../translation/formatter';

test.each([
  ['4,5', 'C', 4.5],
  ['4.5', 'C', 4.5],
  [' 4,5 °C', 'C', 4.5],
  ['4,5\u00a0°', 'C', 4.5],
  ['4 grader', 'C', 4],
  ['+4', 'C', 4],
  [',5', 'C', 0.5],
  ['4,', 'C', 4],
  ['−1,5', 'C', -1.5],
  ['– 1.5', 'C', -1.5],
  ['-0', 'C', 0],
  ['-0,001', 'C', 0],
  ['32', 'F', 0],
  ['28.4', 'F', -2],
  ['41 °F', 'C', 5],
  ['5℃', 'F', 5],
])('parses %j in °%s as %d °C', (text, unit, expectedTempC) => {
  expect(parseTemperature(text, unit)).toBe(expectedTempC);
});

test.each([
  '4,5,1',
  '4 5',
  '',
  '-',
  '°C',
  '1e1',
  '0x10',
  'Infinity',
  'cold',
  '4-5',
  '4²',
  '9'.repeat(400),
])('%j is no temperature', text => {
  expect(parseTemperature(text, 'C')).toBeNull();
});

test.each([
  ['4,5,1', 'C', 'temperature_not_numeric'],
  ['-2,1', 'C', 'temperature_out_of_range'],
  ['95.1', 'F', 'temperature_out_of_range'],
  ['28.4', 'F', undefined],
  ['35,004', 'C', undefined],
  [' ', 'C', undefined],
])('the field gives %j in °%s the error %s', (text, unit, expectedCode) => {
  expect(
    createTemperatureTextSchema(unit).safeParse(text).error?.issues[0].message,
  ).toBe(expectedCode);
});

test('every tenth of a degree Fahrenheit, such as 39.1, reads back as it was typed', () => {
  const {formatTemperatureNumber} = getFormatter('en', 'F');
  for (let tenths = 284; tenths <= 950; tenths++) {
    const text = (tenths / 10).toFixed(1);
    expect(formatTemperatureNumber(parseTemperature(text, 'F'))).toBe(text);
  }
});

test.each([
  [-10, 20 / 3.6, -17.9],
  [0, 5, -4.9],
  [10, 5, 7.6],
  [10.1, 10, 10.1],
  [-5, 1.3, -5],
])('%d °C in %d m/s feels like %d °C', (airTempC, windMs, expectedTempC) => {
  expect(computeFeelsLikeTemperature(airTempC, windMs)).toBeCloseTo(
    expectedTempC,
    1,
  );
});

test.each([
  [6.1, 6.1, 'C', [5, 7]],
  [2.8, 3.6, 'C', [2, 4]],
  [6, 6, 'F', [41, 45]],
  [-1.5, 3.2, 'C', [-2, 4]],
])(
  'the axis for %d to %d °C in °%s spans at least 2 °C: %j',
  (minTempC, maxTempC, unit, expectedRange) => {
    expect(computeAxisRange(minTempC, maxTempC, unit)).toEqual(expectedRange);
  },
);
