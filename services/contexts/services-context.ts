import type {Services} from '../interfaces';
import {createRequiredContext} from './required-context';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
