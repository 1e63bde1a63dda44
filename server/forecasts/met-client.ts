/** HTTP client for Oceanforecast 2.0 and Locationforecast 2.0. Terms: https://api.met.no/doc/TermsOfService */
import {SECOND_MS, type Position} from '../../models';
import {version} from '../../package.json';
import {
  parseLocationForecast,
  parseOceanForecast,
  type AirStep,
  type WaterStep,
} from './met-responses';

export const MET_BASE_URL = 'https://api.met.no';

export interface SourceResponse<Step> {
  /** Null after 304 Not Modified. */
  steps: Step[] | null;
  lastModified: string | null;
  /** 0 without an Expires header. */
  expiresEpochMs: number;
  /** True after 203, with which MET announces a product version's removal. */
  isDeprecated: boolean;
}

export interface ForecastClient {
  fetchWater(
    position: Position,
    lastModified: string | null,
  ): Promise<SourceResponse<WaterStep>>;
  fetchAir(
    position: Position,
    lastModified: string | null,
  ): Promise<SourceResponse<AirStep>>;
}

export class ThrottledError extends Error {
  /** 0 without a Retry-After header in seconds. */
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super('MET Norway answered 429');
    this.retryAfterMs = retryAfterMs;
  }
}

interface MetClientOptions {
  baseUrl: string;
  /** The operator's email address or URL, which the terms require in User-Agent. */
  contact: string;
  timeoutMs?: number;
}

function truncateCoordinate(degrees: number): number {
  return Number(degrees.toFixed(8).slice(0, -4));
}

function createStatusError({status, headers}: Response): Error {
  if (status === 429) {
    return new ThrottledError(
      Number(headers.get('retry-after')) * SECOND_MS || 0,
    );
  }
  const advice =
    status === 403
      ? '; check that FORECAST_CONTACT identifies the operator'
      : '';
  return new Error(`MET Norway answered ${status}${advice}`);
}

export function createMetClient({
  baseUrl,
  contact,
  timeoutMs = 5000,
}: MetClientOptions): ForecastClient {
  async function fetchProduct<Step>(
    productPath: string,
    {lat, lon}: Position,
    lastModified: string | null,
    parseResponse: (response: Response, body: string) => Step[],
  ): Promise<SourceResponse<Step>> {
    const query = `lat=${truncateCoordinate(lat)}&lon=${truncateCoordinate(lon)}`;
    const response = await fetch(
      new URL(`/weatherapi/${productPath}?${query}`, baseUrl),
      {
        headers: {
          'User-Agent': `Isvak/${version} ${contact}`,
          ...(lastModified && {'If-Modified-Since': lastModified}),
        },
        signal: AbortSignal.timeout(timeoutMs),
      },
    );
    const body = await response.text();
    const isNotModified = response.status === 304 && lastModified !== null;
    return {
      steps: isNotModified ? null : parseResponse(response, body),
      lastModified: isNotModified
        ? lastModified
        : response.headers.get('last-modified'),
      expiresEpochMs: Date.parse(response.headers.get('expires') ?? '') || 0,
      isDeprecated: response.status === 203,
    };
  }

  function parseSuccessBody(response: Response, body: string): unknown {
    if (!response.ok) {
      throw createStatusError(response);
    }
    return JSON.parse(body);
  }

  return {
    fetchWater: (position, lastModified) =>
      fetchProduct(
        'oceanforecast/2.0/complete',
        position,
        lastModified,
        (response, body) =>
          // 422 means that the position is outside the model's domain.
          response.status === 422
            ? []
            : parseOceanForecast(parseSuccessBody(response, body)),
      ),
    fetchAir: (position, lastModified) =>
      fetchProduct(
        'locationforecast/2.0/compact',
        position,
        lastModified,
        (response, body) =>
          parseLocationForecast(parseSuccessBody(response, body)),
      ),
  };
}
