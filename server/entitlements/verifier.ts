import type {EntitlementClaim} from '../../models';

export interface EntitlementVerifier {
  /** Resolves true when a source other than the client confirms `claim`. */
  verifyClaim(userId: string, claim: EntitlementClaim): Promise<boolean>;
}

/** Isvak is connected to no app store, so production has nothing to confirm a purchase against. */
export const rejectingEntitlementVerifier: EntitlementVerifier = {
  verifyClaim: async () => false,
};
