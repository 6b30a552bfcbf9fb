import { createApiClient } from './createApiClient';
import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

function getHealth(fetch, cancelSignal?: AbortSignal) {
  const api = createApiClient({ baseUrl: 'https://example.invalid', fetch });
  return sendRequest((signal) => api.GET('/health', { signal }), cancelSignal);
}

afterEach(() => jest.useRealTimers());

test('a request without a response is aborted at the timeout', async () => {
  jest.useFakeTimers();
  const fetch = jest.fn(() => new Promise(() => undefined));
  const result = getHealth(fetch);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toMatchObject({ ok: false, status: null });
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a cancelled request is not sent', async () => {
  const controller = new AbortController();
  controller.abort();
  const fetch = jest.fn();
  await getHealth(fetch, controller.signal);
  expect(fetch).not.toHaveBeenCalled();
});

test('Retry-After is converted to milliseconds', async () => {
  const response = new Response('', { status: 429, headers: { 'Retry-After': '90' } });
  expect(await getHealth(async () => response)).toMatchObject({ retryAfterMs: 90_000 });
});

test('an HTML page with status 200 counts as no response', async () => {
  const result = await getHealth(async () => new Response('<html>Wi-Fi login</html>'));
  expect(result).toMatchObject({ ok: false, status: null });
});

test('an HTML error page keeps its status', async () => {
  const result = await getHealth(async () => new Response('<html></html>', { status: 502 }));
  expect(result).toEqual({ ok: false, status: 502, retryAfterMs: null, fieldErrors: [] });
});
