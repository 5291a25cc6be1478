import assert from 'node:assert/strict';
import {test} from 'node:test';
import {statusesOf} from '../support/api.js';
import {claimDomain} from '../support/domains.js';
import {testServer} from '../support/server.js';

const server = await testServer({
  DEVICE_VERIFIES_PER_MINUTE: 3,
  DEVICE_RECEIPTS_PER_MINUTE: 2,
  DEVICE_FEEDBACK_PER_HOUR: 2,
  CLIENT_FEEDBACK_PER_HOUR: 3,
});
const {DATABASE_URL} = server.settings;

const createsFrom = async ({api}, clients) => {
  const answers = [];
  for (const client of clients) {
    answers.push(
      await api.post(
        '/v1/addresses',
        {},
        {headers: {'x-forwarded-for': client}},
      ),
    );
  }
  return answers;
};

test("creates are limited for each client, whatever a stranger's header says", async t => {
  const direct = await testServer(
    {DATABASE_URL, CLIENT_CREATES_PER_HOUR: 1, TRUSTED_PROXIES: '192.0.2.9'},
    t,
  );
  const [first, {status, body, headers}] = await createsFrom(direct, [
    '192.0.2.1',
    '192.0.2.2',
  ]);
  assert.deepEqual(
    [first.status, status, body.code],
    [201, 429, 'rate_limited'],
  );
  assert.ok(
    headers.get('retry-after') > 3000 && headers.get('retry-after') <= 3600,
  );
});

test('behind a trusted proxy the client is the last hop that it names', async t => {
  const proxied = await testServer(
    {
      DATABASE_URL,
      CLIENT_CREATES_PER_HOUR: 1,
      HTTP_CLIENT_CONNECTIONS: 1,
      TRUSTED_PROXIES: '127.0.0.0/8',
    },
    t,
  );
  const expected = {
    '192.0.2.1': 201,
    '192.0.2.2': 201,
    '192.0.2.3, 192.0.2.1': 429,
    '::ffff:192.0.2.2': 429,
    '2001:db8:0:1::1': 201,
    '2001:db8:0:1::2': 429,
    '2001:db8:0:2::1': 201,
  };
  const answers = await createsFrom(proxied, Object.keys(expected));
  assert.deepEqual(
    answers.map(({status}) => status),
    Object.values(expected),
  );
  assert.deepEqual(await statusesOf(4, () => proxied.api.get('/healthz')), {
    200: 4,
  });
});

test('DNS checks and receipts are limited for each device', async () => {
  for (const {owner, path} of [
    await claimDomain(server),
    await claimDomain(server),
  ]) {
    assert.deepEqual(await statusesOf(3, () => owner.post(`${path}/verify`)), {
      200: 2,
      429: 1,
    });
    const {receipt} = owner;
    assert.deepEqual(
      await statusesOf(2, () => owner.put('/v1/entitlement', {receipt})),
      {200: 1, 429: 1},
    );
  }
});

test('feedback is limited for each device and each client', async () => {
  const sendThree = async () => {
    const address = await server.createAddress();
    return statusesOf(3, () =>
      address.post('/v1/feedback', {body: 'Once more, with feeling'}),
    );
  };
  assert.deepEqual(await sendThree(), {201: 2, 429: 1});
  assert.deepEqual(await sendThree(), {201: 1, 429: 2});
});
