import {
  createDipFormSchema,
  groupJoinSchema,
  parseDuration,
  parsePhoneNumber,
  personNameSchema,
  signInVerificationSchema,
} from '../../models';

test.each([
  ['070-174 06 05', 'SE', '+46701740605'],
  ['0046 70 174 06 05', 'NO', '+46701740605'],
  ['+46 (0)70 174 06 05', 'DK', '+46701740605'],
  ['\u202a+46 70\u00a0174\u201106 05\u202c', 'SE', '+46701740605'],
  ['112', 'SE', null],
  ['070-174', 'SE', null],
  ['08-465 004 00', 'SE', null],
])('the phone number %j in %s is %s', (text, country, expectedNumber) => {
  expect(parsePhoneNumber(text, country)).toBe(expectedNumber);
});

test.each([
  [' ab-c 234', 'ABC234'],
  ['a0b1cd', 'AOBICD'],
  ['ABC23', undefined],
  ['ABCÆ23', undefined],
])('the group code %j is %s', (code, expectedCode) => {
  expect(groupJoinSchema.safeParse({code}).data?.code).toBe(expectedCode);
});

test.each([
  ['  Ice \n bather\u0000 ', 'Ice bather'],
  ['A\u030a', 'Å'],
  ['🧊'.repeat(30), '🧊'.repeat(30)],
  ['x'.repeat(31), undefined],
  [' \u200b ', undefined],
])('the name %j is %j', (name, expectedName) => {
  expect(personNameSchema.safeParse(name).data).toBe(expectedName);
});

test.each([
  [' Bather+ice@Example.COM ', 'bather+ice@example.com'],
  ['bather@blåbær.test', 'bather@blåbær.test'],
  ['a@example.com,b@example.com', undefined],
  ['a@example.com\r\nBcc: b@example.com', undefined],
  ['bather@example', undefined],
])('the email address %j is %j', (email, expectedEmail) => {
  expect(
    signInVerificationSchema.safeParse({email, code: '123 456'}).data?.email,
  ).toBe(expectedEmail);
});

test.each([
  ['2', '00', 120],
  ['', '45', 45],
  ['2,5', '', 150],
  ['1:30', '00', 90],
  ['0', '90', 90],
  ['two', '', null],
  ['-1', '90', null],
])('%j minutes and %j seconds are %s s', (minutes, seconds, expectedSec) => {
  expect(parseDuration({minutes, seconds})).toBe(expectedSec);
});

describe('the dip form', () => {
  const clock = {getTime: () => 1000};
  const values = {
    spotId: 'spot',
    startedAt: 1000,
    durationSec: {minutes: '2', seconds: ''},
    sauna: false,
  };

  test.each([
    [{startedAt: 1001}, 'time_in_future'],
    [{startedAt: NaN}, 'time_invalid'],
    [{startedAt: -1e14}, 'time_invalid'],
    [{durationSec: {minutes: '', seconds: '4'}}, 'duration_out_of_range'],
    [{durationSec: {minutes: '60', seconds: '1'}}, 'duration_out_of_range'],
    [{durationSec: {minutes: 'x', seconds: ''}}, 'duration_not_numeric'],
    [{durationSec: {minutes: '60', seconds: ''}}, undefined],
  ])('gives %j the error %s', (fields, expectedCode) => {
    expect(
      createDipFormSchema('C', clock).safeParse({...values, ...fields}).error
        ?.issues[0].message,
    ).toBe(expectedCode);
  });

  test('accepts an unchanged start that is ahead of the device clock', () => {
    expect(
      createDipFormSchema('C', clock, 5000).safeParse({
        ...values,
        startedAt: 5000,
      }).success,
    ).toBe(true);
  });
});
