import {API_ERROR_STATUSES, parseLocalTime, resolveLanguage} from '../models';
import {resources} from '../translation';
import {getFormatter} from '../translation/formatter';

function listPlaceholders(resource) {
  return typeof resource === 'string'
    ? (resource.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(resource).map(([key, value]) => [
          key,
          listPlaceholders(value),
        ]),
      );
}

test.each(['nb', 'sv', 'da'])(
  '%s has the keys and placeholders of English',
  language => {
    expect(listPlaceholders(resources[language])).toEqual(
      listPlaceholders(resources.en),
    );
  },
);

test('every API error code has a text', () => {
  expect(Object.keys(resources.en.apiErrors).sort()).toEqual(
    Object.keys(API_ERROR_STATUSES).sort(),
  );
});

test.each([
  [['no'], 'nb'],
  [['nn-NO'], 'nb'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['DA_DK'], 'da'],
  [['de'], 'en'],
  [[], 'en'],
])('%j resolves to %s', (tags, expectedLanguage) => {
  expect(resolveLanguage(tags)).toBe(expectedLanguage);
});

test.each([
  ['en', '−1.5\u00a0°C', 'Sun 10 Jan · 00:30'],
  ['nb', '−1,5\u00a0°C', 'sø. 10. jan. · 00:30'],
  ['sv', '−1,5\u00a0°C', 'sön 10 jan · 00:30'],
  ['da', '−1,5\u00a0°C', 'søn 10. jan · 00:30'],
])(
  '%s formats numbers and Oslo dates locally',
  (language, expectedTemperature, expectedDate) => {
    const formatter = getFormatter(language, 'C');
    expect(formatter.formatTemperature(-1.5)).toBe(expectedTemperature);
    expect(formatter.formatDateTime(parseLocalTime('2027-01-10T00:30'))).toBe(
      expectedDate,
    );
    expect(formatter.formatTemperatureNumber(-0.04)).toMatch(/^0.0$/);
  },
);
