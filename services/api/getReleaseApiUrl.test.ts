import { getReleaseApiUrl } from './getReleaseApiUrl';

test.each(['https://api.example.com', 'https://example.com:8443/api/'])('%s is accepted', (url) => {
  expect(getReleaseApiUrl(url)).toBe(url);
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  '"%s" is rejected with the name of the setting',
  (url) => {
    expect(() => getReleaseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
