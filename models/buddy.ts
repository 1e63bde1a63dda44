import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {z} from 'zod';
import {createIssueOptions} from './errors';
import {normalizeText} from './fields';
import type {Country} from './spot';
import {personNameSchema} from './user';

export const MAX_BUDDIES = 10;

/** Returns E.164, or null unless `text` is a mobile number. `country` applies to national formats. */
export function parsePhoneNumber(
  text: string,
  country?: Country,
): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    normalizeText(text).replace(/^00/, '+'),
    country,
  );
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function formatPhoneNumber(phoneE164: string): string {
  return (
    parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164
  );
}

export function createBuddyInputSchema(country?: Country) {
  return z.object({
    name: personNameSchema,
    phoneE164: z
      .string()
      .transform(text => parsePhoneNumber(text, country))
      .pipe(z.string(createIssueOptions('phone_invalid'))),
  });
}

export interface BuddyInput {
  name: string;
  phoneE164: string;
}

export interface Buddy extends BuddyInput {
  id: string;
  userId: string;
}
