import type {Account} from '../account';
import {createRequiredContext} from './required-context';

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');
