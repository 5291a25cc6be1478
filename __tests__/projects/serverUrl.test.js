import babelConfig from '../../babel.config';

const writtenFor = (setting, environment = 'production') => {
  process.env.DEWPOST_SERVER_URL = setting;
  const [[, values]] = babelConfig({env: () => environment}).plugins;
  return values['process.env.DEWPOST_SERVER_URL'];
};

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://API.Example.com/\r\n', 'https://api.example.com'],
  ['https://api.example.com:8443/', 'https://api.example.com:8443'],
])('a release takes %j as %s', (setting, origin) => {
  expect(writtenFor(setting)).toBe(origin);
});

test.each([
  '',
  'api.example.com',
  'http://api.example.com',
  'https://api.example.com/v1',
  'https://user:password@api.example.com',
])('a release refuses %j', setting => {
  expect(() => writtenFor(setting)).toThrow(/DEWPOST_SERVER_URL.*HTTPS/);
});

test('a debug build needs no address', () => {
  expect(writtenFor('', 'development')).toBeUndefined();
});
