import { createDeepLinkUrl, parseDeepLink } from './deepLinks';

it('creates a journey link', () => {
  expect(createDeepLinkUrl('journey', 'NZ101-2027-01-12-departure')).toBe(
    'godwit://journey/NZ101-2027-01-12-departure',
  );
});

it.each([
  'godwit://flight/NZ101-2027-01-12-departure',
  'godwit://flight/NZ101-2027-01-12-departure/',
  'godwit://flight/NZ101-2027-01-12-departure?source=email',
])('parses %s', url => {
  expect(parseDeepLink(url)).toEqual({ target: 'flight', id: 'NZ101-2027-01-12-departure' });
});

it.each([
  'godwit://flight/',
  'godwit://settings/1',
  'godwit://flight/../me',
  'https://flight/NZ101-2027-01-12-departure',
])('ignores %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
