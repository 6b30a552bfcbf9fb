import type { components } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 30_000;

export type FieldError = components['schemas']['FieldError'];

export interface ApiFailure {
  ok: false;
  /** Null when no readable response arrived: a network error, a timeout or a cancellation. */
  status: number | null;
  retryAfterMs: number | null;
  fieldErrors: FieldError[];
}

export type ApiResult<Data> = { ok: true; data: Data } | ApiFailure;

export interface ClientResult<Data> {
  data?: Data;
  error?: { fieldErrors?: FieldError[] };
  response: Response;
}

const NO_RESPONSE: ApiFailure = { ok: false, status: null, retryAfterMs: null, fieldErrors: [] };

function getRetryAfterMs(response: Response): number | null {
  const delaySeconds = Number(response.headers.get('Retry-After'));
  return delaySeconds > 0 ? delaySeconds * 1000 : null;
}

function toApiResult<Data>({ data, error, response }: ClientResult<Data>): ApiResult<Data> {
  if (response.ok) return { ok: true, data: data as Data };
  return {
    ok: false,
    status: response.status,
    retryAfterMs: getRetryAfterMs(response),
    // A proxy's error body is not the API's JSON.
    fieldErrors: error?.fieldErrors ?? [],
  };
}

/**
 * Runs one API client call under a timeout that includes reading the body. Never rejects.
 * `callApi` must pass its `signal` to the client.
 */
export async function sendRequest<Data>(
  callApi: (signal: AbortSignal) => Promise<ClientResult<Data>>,
  cancelSignal?: AbortSignal,
): Promise<ApiResult<Data>> {
  if (cancelSignal?.aborted) return NO_RESPONSE;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const abortedResult = new Promise<ApiFailure>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(NO_RESPONSE)),
  );
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  cancelSignal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([callApi(controller.signal).then(toApiResult), abortedResult]);
  } catch {
    return NO_RESPONSE;
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}
