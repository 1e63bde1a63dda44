import {z} from 'zod';
import {timestampSchema} from './fields';

export const TRIAL_PRODUCT_ID = 'isvak.trial';
export const TRIAL_DURATION_DAYS = 7;

export const entitlementSchema = z.object({
  productId: z.string().regex(/^[\w.-]{1,100}$/),
  expiresAt: timestampSchema,
  isTrial: z.boolean(),
});

export type EntitlementClaim = z.infer<typeof entitlementSchema>;
export type Entitlement = EntitlementClaim & {userId: string};
