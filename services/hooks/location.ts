import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAccount} from '../contexts/account-context';
import {useServices} from '../contexts/services-context';
import type {LocationResult} from '../interfaces';

export function useLocationPermissionRequest() {
  const {location} = useServices();
  const {preferences} = useAccount();
  return async () => {
    const permission = await location.requestPermission();
    await preferences.saveState({isLocationGranted: permission === 'granted'});
    return permission;
  };
}

/** Locates on mount if the user has granted access before. The position stays in memory. */
export function usePosition() {
  const {location} = useServices();
  const {preferences} = useAccount();
  const requestPermission = useLocationPermissionRequest();
  const {
    mutate: requestPosition,
    data,
    isPending,
    isError,
  } = useMutation({
    gcTime: 0,
    async mutationFn(): Promise<LocationResult> {
      const permission = await requestPermission();
      return permission === 'granted'
        ? location.getPosition()
        : {failure: permission};
    },
  });

  useEffect(() => {
    if (preferences.getState().isLocationGranted) {
      requestPosition();
    }
  }, [preferences, requestPosition]);

  return {
    position: data?.position,
    failure: isError ? ('unavailable' as const) : data?.failure,
    isPending,
    requestPosition,
  };
}
