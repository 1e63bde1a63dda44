import {deriveTier, type TemperatureUnit, type User} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useStore, useStoreField} from './store';
import {useClockValue} from './time';

export function useUser(): User {
  return useStore(useAccount().profile);
}

export function useIsPaid(): boolean {
  const paidUntil = useStoreField(useAccount().profile, 'paidUntil');
  return useClockValue(
    nowEpochMs => deriveTier(paidUntil, nowEpochMs) === 'paid',
  );
}

export function useTemperatureUnit(): TemperatureUnit {
  return useStoreField(useAccount().preferences, 'temperatureUnit');
}
