import {z} from 'zod';
import {createIssueOptions} from './errors';
import {createNameSchema, normalizeText} from './fields';
import {spotIdSchema} from './spot';

export const MAX_PERSON_NAME_LENGTH = 30;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Null until onboarding sets it, as is `homeSpotId`. */
  displayName: z.string().nullable(),
  homeSpotId: z.string().nullable(),
  tier: z.enum(['free', 'paid']),
  /** The entitlement's expiry, from which an offline phone derives the tier. */
  paidUntil: z.string().nullable(),
  /** Null until the account's single trial starts. */
  trialEndsAt: z.string().nullable(),
  healthSync: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;
export type Tier = User['tier'];

export interface SignInResponse {
  token: string;
  user: User;
}

export function deriveTier(paidUntil: string | null, nowEpochMs: number): Tier {
  return paidUntil !== null && Date.parse(paidUntil) > nowEpochMs
    ? 'paid'
    : 'free';
}

export const signInRequestSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeText)
    .toLowerCase()
    .max(254, createIssueOptions('email_invalid'))
    // The domain may be internationalized (blåbær.no). No character of address-list syntax passes.
    .regex(
      /^[\w'+%&=-]+(\.[\w'+%&=-]+)*@([a-z0-9à-öø-ÿ-]+\.)+[a-z][a-z0-9-]+$/,
      createIssueOptions('email_invalid'),
    ),
});

export const signInVerificationSchema = signInRequestSchema.extend({
  code: z
    .string()
    .overwrite(code => normalizeText(code).replace(/[ -]/g, ''))
    .regex(/^\d{6}$/, createIssueOptions('sign_in_code_invalid')),
});
export type SignInVerification = z.infer<typeof signInVerificationSchema>;

export const personNameSchema = createNameSchema(MAX_PERSON_NAME_LENGTH);

export const displayNameFormSchema = z.object({displayName: personNameSchema});

export const userPatchSchema = displayNameFormSchema
  .extend({homeSpotId: spotIdSchema, healthSync: z.boolean()})
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;
