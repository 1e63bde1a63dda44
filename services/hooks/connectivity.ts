import {useServices} from '../contexts/services-context';
import {useStoreField} from './store';

export function useIsOnline(): boolean {
  return useStoreField(useServices().connectivity, 'isOnline');
}
