import type {Session} from '../session';
import {createRequiredContext} from './required-context';

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');
