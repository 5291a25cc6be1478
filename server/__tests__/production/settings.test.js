import assert from 'node:assert/strict';
import {test} from 'node:test';
import {requireHttps} from '../../src/settings/production.js';
import {readSettings} from '../../src/settings/read.js';

const MINIMAL = {
  DATABASE_URL: 'postgres://localhost/dewpost',
  SHARED_DOMAINS:
    'A.example, b.example,c.example. ,d.example,e.example,ü.example',
  MX_HOST: 'MX.a.example.',
};

const read = changes => readSettings({...MINIMAL, ...changes});

test('settings are folded, and the defaults keep everything private', () => {
  const settings = read({PORT: '8080'});
  assert.deepEqual(
    settings.SHARED_DOMAINS,
    ['a', 'b', 'c', 'd', 'e', 'xn--tda'].map(name => `${name}.example`),
  );
  assert.deepEqual(
    [
      settings.MX_HOST,
      settings.PORT,
      settings.HOST,
      settings.SMTP_HOST,
      settings.METRICS_PORT,
    ],
    ['mx.a.example', 8080, '127.0.0.1', '127.0.0.1', undefined],
  );
  assert.equal(read({HOST: '::1'}).SMTP_HOST, '::1');
  assert.deepEqual(
    read({DNS_SERVERS: '127.0.0.1:53, [::1]:53,::1'}).DNS_SERVERS,
    ['127.0.0.1:53', '[::1]:53', '::1'],
  );
});

test('each bad setting gets a line that names it and leaves its value out', () => {
  const bad = {
    DATABASE_URL: 'mysql://root:hunter2@localhost/dewpost',
    SHARED_DOMAINS:
      'a.example,a.example,b.example,c.example,d.example,e.example',
    MX_HOST: '192.0.2.1',
    PORT: '70000',
    SMTP_PORT: 'smtp',
    TRUSTED_PROXIES: 'true',
    DNS_SERVERS: 'dns.example',
    LOG_LEVEL: 'loud',
    PUSH_SENDER: '/no/such/file.js',
    BUFFER_MIB: '0',
  };
  assert.throws(
    () => read({...bad, RELAY_URL: 'smtp://localhost'}),
    ({message}) => {
      const named = message.split('\n').map(line => line.split(' ')[0]);
      assert.deepEqual(
        named.sort(),
        [...Object.keys(bad), 'OPERATOR_EMAIL'].sort(),
      );
      return !message.includes('hunter2');
    },
  );
});

test('plain HTTP may face only this machine or a named proxy', () => {
  assert.throws(() => requireHttps(read({HOST: '0.0.0.0'})), /TRUSTED_PROXIES/);
  assert.doesNotThrow(() =>
    requireHttps(read({HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/8'})),
  );
  assert.doesNotThrow(() => requireHttps(read({SMTP_HOST: '0.0.0.0'})));
});
