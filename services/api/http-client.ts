import {z} from 'zod';
import {ApiError, type ApiErrorCode, type Language} from '../../models';

/** Exceeds the longest time that the server waits for the forecast source. */
const REQUEST_TIMEOUT_MS = 20_000;

export interface Transport {
  baseUrl: string;
  fetch(url: string, options: RequestInit): Promise<Response>;
}

/** No answer from the API arrived. The request may or may not have taken effect. */
export class NetworkError extends Error {}

export type SendRequest = <Result = void>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Result>;

interface HttpClientOptions {
  transport: Transport;
  language: Language;
  token?: string;
  /** Aborts every current and later request. */
  signal?: AbortSignal;
  onUnauthorized?(): void;
}

const errorBodySchema = z.object({code: z.string(), message: z.string()});

export function createHttpClient({
  transport,
  language,
  token,
  signal,
  onUnauthorized,
}: HttpClientOptions): SendRequest {
  async function fetchJson(method: string, path: string, body: unknown) {
    const abortController = new AbortController();
    const abortRequest = () => abortController.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const response = await transport.fetch(transport.baseUrl + path, {
        method,
        headers: {
          'Accept-Language': language,
          ...(token && {Authorization: `Bearer ${token}`}),
          ...(body !== undefined && {'Content-Type': 'application/json'}),
        },
        body: JSON.stringify(body),
        signal: abortController.signal,
      });
      const json: unknown =
        response.status === 204 ? undefined : await response.json();
      return {response, json};
    } catch (cause) {
      throw new NetworkError(`${method} ${path} received no JSON response`, {
        cause,
      });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async <Result>(method: string, path: string, body?: unknown) => {
    const {response, json} = await fetchJson(method, path, body);
    if (response.ok) {
      return json as Result;
    }
    // Only the API's own error body counts as a refusal: a proxy's 401 or 404 proves nothing.
    const errorBody = errorBodySchema.safeParse(json).data;
    if (!errorBody) {
      throw new NetworkError(
        `${method} ${path} received status ${response.status} without an error body`,
      );
    }
    if (errorBody.code === 'unauthorized') {
      onUnauthorized?.();
    }
    throw new ApiError(errorBody.code as ApiErrorCode, errorBody.message);
  };
}
