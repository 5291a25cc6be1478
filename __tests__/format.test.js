import {
  describeFailure,
  formatAge,
  formatAgo,
  formatDate,
  formatDayAndTime,
  formatSize,
} from '../src/Format';
import i18n, {chooseLocale} from '../src/I18n';

const NOW = new Date('2027-03-10T15:00').getTime();

// Which kind of space goes where is up to each language and engine.
const plain = text => text.replace(/\s/g, ' ');

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  return i18n.changeLanguage('en-GB');
});

test.each([
  ['2027-03-10T15:02', 'now'],
  ['2027-03-10T14:59:30', 'now'],
  ['2027-03-10T14:56', '4 min'],
  ['2027-03-10T00:10', '14 h'],
  ['2027-03-09T23:50', 'Yesterday'],
  ['2027-01-03T12:00', '3 Jan'],
  ['2026-01-03T12:00', '3 Jan 2026'],
])('mail from %s is aged "%s"', (at, age) => {
  expect(plain(formatAge(at, NOW))).toBe(age);
});

test('a server clock that runs ahead never reads as the future', () => {
  expect(formatAgo(NOW + 90_000, NOW)).toBe('a few seconds ago');
});

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1536, '2 KB'],
  [1_040_000, '1.0 MB'],
])('%i bytes are %s', (bytes, size) => {
  expect(plain(formatSize(bytes))).toBe(size);
});

test.each([
  ['en-US', 'January 3, 2027', '2:05 PM', '2 minutes ago', '1.5 MB'],
  ['de-AT', '3. Jänner 2027', '14:05', 'vor 2 Minuten', '1,5 MB'],
  ['fr', '3 janvier 2027', '14:05', 'il y a 2 minutes', '1,5 Mo'],
  ['es', '3 de enero de 2027', '14:05', 'hace 2 minutos', '1,5 MB'],
])('dates and sizes follow %s', async (locale, date, time, ago, size) => {
  await i18n.changeLanguage(locale);
  expect(formatDate('2027-01-03T14:05')).toBe(date);
  expect(plain(formatDayAndTime('2027-01-03T14:05'))).toContain(time);
  expect(formatAgo(NOW - 120_000, NOW)).toBe(ago);
  expect(plain(formatSize(1.5 * 2 ** 20))).toBe(size);
});

test.each([
  ['system', ['de-AT', 'en-US'], 'de-AT'],
  ['system', ['zh-Hant-TW'], 'en'],
  ['fr', ['en-CA', 'fr-CA'], 'fr-CA'],
  ['es', ['en-US'], 'es'],
])('the setting %s on a phone with %j gives %s', (setting, tags, locale) => {
  expect(chooseLocale(setting, tags)).toBe(locale);
});

test('a failure that the app does not know still gets a sentence', () => {
  expect(describeFailure(new TypeError('x'))).toMatch(/^Something went wrong/);
  expect(describeFailure({code: 'invalid_domain', reason: 'new'})).toMatch(
    /^This domain cannot be used/,
  );
});
