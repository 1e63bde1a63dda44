import {buildDipHistory, type Dip, type DipHistory} from '../../models';
import {useAccount} from '../contexts/account-context';
import type {LocalRecord} from '../log/local-records';
import {useStoreField} from './store';

export type LocalDip = LocalRecord<Dip>;

/** Shared between components, so that a change sorts the log once. */
const historyCache = new WeakMap<readonly LocalDip[], DipHistory<LocalDip>>();

export function useDipHistory(): DipHistory<LocalDip> {
  const rows = useStoreField(useAccount().log.dips, 'rows');
  const history = historyCache.get(rows) ?? buildDipHistory(rows);
  historyCache.set(rows, history);
  return history;
}
