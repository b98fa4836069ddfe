import { resolvePhoneApiUrl, resolveSiteApiUrl } from './api';

const DEVELOPMENT = { isDevelopment: true, apiUrl: undefined };
const PRODUCTION = { isDevelopment: false, apiUrl: undefined };

test.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8000'],
  ['laptop.local', 'http://laptop.local:8000'],
  ['[fd00::1]:8081', 'http://[fd00::1]:8000'],
])('a development build loaded from %s calls %s', (hostUri, expectedUrl) => {
  expect(resolvePhoneApiUrl(DEVELOPMENT, hostUri)).toBe(expectedUrl);
});

test('a configured API address loses its trailing slash', () => {
  const settings = { ...PRODUCTION, apiUrl: 'https://courses.example.com/' };

  expect(resolvePhoneApiUrl(settings, undefined)).toBe('https://courses.example.com');
});

test('a production phone build requires the API address', () => {
  expect(() => resolvePhoneApiUrl(PRODUCTION, undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('the development site calls port 8000 of its own host', () => {
  const pageUrl = new URL('http://192.168.1.20:8081/s/abc');

  expect(resolveSiteApiUrl(DEVELOPMENT, pageUrl)).toBe('http://192.168.1.20:8000');
});

test('the production site calls its own origin even if another address is configured', () => {
  const settings = { ...PRODUCTION, apiUrl: 'https://other.example.com' };

  expect(resolveSiteApiUrl(settings, new URL('https://courses.example.com/new'))).toBe(
    'https://courses.example.com',
  );
});
