import {useMutation, useQuery} from '@tanstack/react-query';
import type {Entitlement} from '../../models';
import {useAccount} from '../contexts/account-context';

export function useProducts() {
  const {billing} = useAccount();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
  });
}

export function useEntitlement() {
  const {billing} = useAccount();
  return useQuery({
    queryKey: ['entitlement'],
    queryFn: () => billing.currentEntitlement(),
  });
}

function useEntitlementMutation<Variables>(
  requestEntitlement: (variables: Variables) => Promise<Entitlement | null>,
) {
  const {profile, queryClient} = useAccount();
  return useMutation({
    mutationFn: requestEntitlement,
    // Also after a failure: the request may have succeeded with its response lost.
    onSettled: () =>
      Promise.allSettled([
        profile.refreshUser(),
        queryClient.invalidateQueries(),
      ]),
  });
}

export function usePurchase() {
  const {billing} = useAccount();
  return useEntitlementMutation((productId: string) =>
    billing.purchase(productId),
  );
}

export function useRestorePurchase() {
  const {billing} = useAccount();
  return useEntitlementMutation<void>(() => billing.restore());
}
