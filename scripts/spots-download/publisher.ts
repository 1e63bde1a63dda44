import type {z} from 'zod';
import {MINUTE_MS, type Bounds, type Country, type Spot} from '../../models';
import {version} from '../../package.json';

/** Exceeds the 600 s that the Overpass query may run. */
const REQUEST_TIMEOUT_MS = 11 * MINUTE_MS;

/** Not yet validated: a missing name is empty, and a missing coordinate is NaN. */
export type PublishedSpot = Omit<Spot, 'country'>;

export interface Publisher {
  name: string;
  country: Country;
  /** A position outside these bounds is a data error. */
  bounds: Bounds;
  /** The environment variable that overrides `defaultUrl`. */
  urlVariable: string;
  defaultUrl: string;
  /** Rejects unless the response is complete. */
  fetchSpots(url: string): Promise<PublishedSpot[]>;
}

export async function fetchBody<Body>(
  url: string | URL,
  schema: z.ZodType<Body>,
  options?: RequestInit,
): Promise<Body> {
  const response = await fetch(url, {
    ...options,
    headers: {'User-Agent': `Isvak/${version} (bathing spot list)`},
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(error => {
    throw new Error(`request failed: ${error.cause?.code ?? error.message}`);
  });
  if (!response.ok) {
    throw new Error(`HTTP ${response.status}`);
  }
  const result = schema.safeParse(await response.json());
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(
      `unexpected body at "${issue?.path.join('.')}": ${issue?.message}`,
    );
  }
  return result.data;
}
