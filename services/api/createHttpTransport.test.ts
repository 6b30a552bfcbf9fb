import { fetch as expoFetch } from 'expo/fetch';
import * as reactNativeFetch from 'whatwg-fetch';

import { createApiClient } from './createApiClient';
import { createHttpTransport } from './createHttpTransport';

// On a phone, Request and Headers come from whatwg-fetch and fetch from Expo. This test runs both,
// and replaces only Expo's native module.
const mockStartRequest = jest.fn();

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
    },
    NativeResponse: class {
      addListener() {}
      get _rawHeaders() {
        return [['content-length', '19']];
      }
      get status() {
        return 200;
      }
      async text() {
        return '{"travelMode":"home"}';
      }
    },
  },
}));

beforeEach(() => {
  const { Request, Headers } = reactNativeFetch;
  Object.assign(globalThis, { Request, Headers, fetch: expoFetch });
});

function putProfile(body) {
  return createApiClient(createHttpTransport('https://example.invalid'), 'token').PUT('/profile', {
    body,
  });
}

test('the native request receives the URL, method, headers and UTF-8 body', async () => {
  const body = { enabledConditions: ['é'] };
  await putProfile(body);
  const [url, init, bodyBytes] = mockStartRequest.mock.lastCall;
  expect([url, init.method]).toEqual(['https://example.invalid/profile', 'PUT']);
  expect(Object.fromEntries(init.headers)).toEqual({
    authorization: 'Bearer token',
    'content-type': 'application/json',
  });
  expect(JSON.parse(Buffer.from(bodyBytes).toString())).toEqual(body);
});

test('the native response is parsed', async () => {
  expect((await putProfile({})).data).toEqual({ travelMode: 'home' });
});
