import type {SpotCatalog} from '../spot-catalog';
import {createRequiredContext} from './required-context';

export const [SpotCatalogContext, useSpotCatalog] =
  createRequiredContext<SpotCatalog>('SpotCatalogContext');
