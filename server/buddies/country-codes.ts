import {ApiError} from '../../models';
import type {ServerSettings} from '../context';

export function assertCountryAllowed(
  {smsCountryCodes}: ServerSettings,
  phoneE164: string,
): void {
  if (!smsCountryCodes.some(countryCode => phoneE164.startsWith(countryCode))) {
    throw new ApiError(
      'phone_country_not_allowed',
      `phoneE164 must start with one of ${smsCountryCodes.join(', ')}`,
    );
  }
}
