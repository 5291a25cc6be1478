import assert from 'node:assert/strict';
import {createHash, randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {splitEmail} from '@dewpost/rules';
import {asAddress, assertRefused, bodyOf, statusesOf} from '../support/api.js';
import {testServer} from '../support/server.js';

const server = await testServer();
const {api, httpUrl, settings} = server;

const CREATE = '/v1/addresses';
const CHANGE = '/v1/addresses/current/change';

describe('create and change', () => {
  test('a random address is ten characters on one of six shared domains', async () => {
    const {domains} = await bodyOf(api.get('/v1/shared-domains'));
    const {email} = await server.createAddress({platform: 'ios', locale: 'de'});
    const {localPart, domain} = splitEmail(email);
    assert.deepEqual(domains, settings.SHARED_DOMAINS);
    assert.match(localPart, /^[a-z0-9]{10}$/);
    assert.ok(domains.includes(domain));
  });

  test('the secret has 256 bits, and only its hash is stored', async () => {
    const {address_id, secret} = await server.createAddress();
    const [row] = await server.sql('select * from addresses where id = $1', [
      address_id,
    ]);
    assert.equal(Buffer.from(secret, 'base64url').length, 32);
    assert.deepEqual(
      row.secret_hash,
      createHash('sha256').update(secret).digest(),
    );
    assert.equal(row.replay_salt, null);
  });

  test('capitals and outer spaces are folded', async () => {
    const {email} = await server.createAddress({
      local_part: ' Mia.Berg\n',
      domain: ' MistMail.TEST ',
    });
    assert.equal(email, 'mia.berg@mistmail.test');
  });

  test('a bad name or domain is refused with its reason', async () => {
    for (const [local_part, reason] of [
      ['ab', 'too_short'],
      ['a'.repeat(31), 'too_long'],
      ['a b\0c', 'characters'],
      ['a..b', 'double_dot'],
      ['abc.', 'edge_dot'],
      ['Postmaster', 'reserved'],
      ['hostmaster', 'reserved'],
    ]) {
      await assertRefused(
        api.post(CREATE, {local_part}),
        400,
        'invalid_local_part',
        reason,
      );
    }
    const subscriber = await server.createSubscriber();
    for (const domain of [
      'elsewhere.example',
      settings.MX_HOST,
      '',
      'a\0.test',
    ]) {
      await assertRefused(
        subscriber.post(CREATE, {domain}),
        400,
        'invalid_domain',
        'unknown',
      );
    }
  });

  test('of 20 claims on one name one wins, and the others leave no device behind', async () => {
    const wish = {local_part: 'wanted', domain: 'dewbox.test'};
    assert.deepEqual(await statusesOf(20, () => api.post(CREATE, wish)), {
      201: 1,
      409: 19,
    });
    assert.deepEqual(
      await server.sql(
        'select id from devices except select device_id from addresses',
      ),
      [],
    );
  });

  test("a taken name, the caller's own included, leaves the address and its mail whole", async () => {
    const wishes = ['theirs', 'mine'].map(local_part => ({
      local_part,
      domain: 'dewbox.test',
    }));
    const [, address] = await Promise.all(wishes.map(server.createAddress));
    const row = await server.deliver(address);
    for (const wish of wishes) {
      assert.deepEqual(await bodyOf(address.post(CHANGE, wish), 409), {
        code: 'address_taken',
        message: 'Address taken',
      });
    }
    assert.deepEqual(await address.messages(), [row]);
  });

  test("Change retires the secret, the name and the mail, which the name's next holder never sees", async () => {
    const wish = {local_part: 'passing', domain: 'drizzle.test'};
    const old = await server.createAddress(wish);
    const {id} = await server.deliver(old);
    const current = await old.change();

    await assertRefused(old.get('/v1/messages'), 401, 'address_unavailable');
    assert.deepEqual(await server.replyCodes(old, current), [550, 250]);
    assert.deepEqual(
      await server.sql('select from messages where id = $1', [id]),
      [],
    );
    assert.deepEqual(await (await server.createAddress(wish)).messages(), []);
  });

  test('a random Change always picks another domain', async () => {
    let address = await server.createAddress();
    for (let turn = 0; turn < 30; turn += 1) {
      const {domain} = splitEmail(address.email);
      address = await address.change();
      assert.notEqual(splitEmail(address.email).domain, domain);
    }
  });

  test('of simultaneous changes one succeeds', async () => {
    const address = await server.createAddress();
    assert.deepEqual(await statusesOf(6, () => address.post(CHANGE)), {
      201: 1,
      401: 5,
    });
  });
});

describe('Idempotency-Key', () => {
  const newKey = () => ({headers: {'idempotency-key': randomUUID()}});

  test('repeats, simultaneous or later, answer the same address and secret', async () => {
    for (const [caller, path, count] of [
      [api, CREATE, 1],
      [await server.createSubscriber(), CREATE, 2],
      [await server.createAddress(), CHANGE, 1],
    ]) {
      const key = newKey();
      const call = () => bodyOf(caller.post(path, {}, key), 201);
      const answers = [
        ...(await Promise.all([call(), call(), call()])),
        await call(),
      ];
      answers.forEach(answer => assert.deepEqual(answer, answers[0]));
      assert.equal(
        (await asAddress(httpUrl, answers[0]).addresses()).length,
        count,
      );
    }
  });

  test('a replay needs the same credential, and ends at first use', async () => {
    const key = newKey();
    const old = await server.createAddress();
    const issued = await bodyOf(old.post(CHANGE, {}, key), 201);
    const impostor = asAddress(httpUrl, {
      address_id: old.address_id,
      secret: 'guess',
    });
    await assertRefused(
      impostor.post(CHANGE, {}, key),
      401,
      'address_unavailable',
    );

    await server.send(issued.email);
    assert.deepEqual(await bodyOf(old.post(CHANGE, {}, key), 201), issued);
    await asAddress(httpUrl, issued).messages();
    await assertRefused(old.post(CHANGE, {}, key), 401, 'address_unavailable');
  });

  test('a short key is refused', async () => {
    const headers = {'idempotency-key': 'a'.repeat(31)};
    await assertRefused(
      api.post(CREATE, {}, {headers}),
      400,
      'invalid_request',
    );
  });
});
