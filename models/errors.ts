/** The HTTP status of each `code` in an API error body. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  phone_country_not_allowed: 400,
  invalid_code: 401,
  unauthorized: 401,
  paid_tier_required: 403,
  purchase_not_verified: 403,
  owner_required: 403,
  not_found: 404,
  spot_not_found: 404,
  group_code_not_found: 404,
  trial_already_used: 409,
  group_full: 409,
  group_limit_reached: 409,
  spot_limit_reached: 409,
  buddy_limit_reached: 409,
  check_in_already_active: 409,
  extension_not_allowed: 409,
  rate_limited: 429,
  alert_limit_reached: 429,
  internal_error: 500,
  email_unavailable: 503,
  forecast_unavailable: 503,
  sms_unavailable: 503,
  unhealthy: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** A refusal by the API. The server throws it, and the client rethrows it from the error body. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Schemas report these codes as issue messages, and forms translate them. */
export type ValidationCode =
  | 'name_required'
  | 'name_too_long'
  | 'email_invalid'
  | 'sign_in_code_invalid'
  | 'group_code_invalid'
  | 'temperature_required'
  | 'temperature_not_numeric'
  | 'temperature_out_of_range'
  | 'duration_not_numeric'
  | 'duration_out_of_range'
  | 'time_invalid'
  | 'time_in_future'
  | 'phone_invalid'
  | 'integer_out_of_range'
  | 'weekdays_required';

export function createIssueOptions(code: ValidationCode): {error: string} {
  return {error: code};
}
