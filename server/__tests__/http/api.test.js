import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import {test} from 'node:test';
import {MAX_BODY_BYTES} from '../../src/http/bodies.js';
import {SETTINGS} from '../../src/settings/table.js';
import {assertRefused, bodyOf, createApi} from '../support/api.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const server = await testServer();
const {api, httpUrl} = server;

const {paths} = await bodyOf(api.get('/openapi.json'));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, about]) => ({path, method, ...about})),
);

const readDoc = name =>
  readFile(new URL(`../../../docs/${name}`, import.meta.url), 'utf8');

test('every private call gives one and the same 401 for any bad credential', async () => {
  const {address_id, secret} = await server.createAddress();
  const guarded = operations.filter(({security}) => security?.length !== 0);
  assert.equal(operations.length - guarded.length, 2);
  const validBody = {
    read: true,
    receipt: 'r',
    name: 'a.example',
    body: 'Long enough',
  };

  for (const authorization of [
    `Bearer ${address_id}.wrong`,
    `Bearer ${randomUUID()}.${secret}`,
    'Bearer x',
  ]) {
    const caller = createApi(httpUrl, {authorization});
    for (const {path, method} of guarded) {
      const body = method === 'get' ? undefined : validBody;
      const call = caller[method](path.replace(/{\w+}/g, address_id), body);
      assert.deepEqual(await bodyOf(call, 401), {
        code: 'address_unavailable',
        message: 'This address is no longer available',
      });
    }
  }
  await assertRefused(api.get('/v1/messages'), 401, 'address_unavailable');
});

test('a malformed, mistyped or oversized body is refused', async () => {
  const post = body => api.post('/v1/addresses', null, {body});
  for (const body of ['{', '[]', '{"local_part": 123}', '{"__proto__": {}}']) {
    await assertRefused(post(body), 400, 'invalid_request');
  }
  await assertRefused(
    post(' '.repeat(MAX_BODY_BYTES + 1)),
    413,
    'invalid_request',
  );
});

test('an empty body counts as an empty object', async () => {
  const headers = {'content-type': 'application/json'};
  await bodyOf(api.post('/v1/addresses', null, {body: '', headers}), 201);
});

test('a body is JSON whatever type it declares', async () => {
  for (const type of [
    'json',
    'text/plain',
    'application/x-www-form-urlencoded',
  ]) {
    const headers = {'content-type': type};
    const call = api.post('/v1/addresses', {domain: 'dewbox.test'}, {headers});
    assert.match((await bodyOf(call, 201)).email, /@dewbox\.test$/);
  }
});

test('null counts as left out, and a platform is folded', async () => {
  const {address_id: id} = await server.createAddress({
    local_part: null,
    domain: null,
    locale: null,
    platform: ' iOS ',
  });
  assert.deepEqual(
    await server.sql(
      'select platform from devices d join addresses a on a.device_id = d.id where a.id = $1',
      [id],
    ),
    [{platform: 'ios'}],
  );
  const {message} = await bodyOf(
    api.post('/v1/addresses', {platform: 'palm'}),
    400,
  );
  assert.match(message, /ios or android/);
});

test('a missing credential is named before a bad body or id', async () => {
  for (const call of [
    api.post('/v1/feedback'),
    api.get('/v1/messages/1'),
    api.get('/v1/messages?after=x'),
  ]) {
    await assertRefused(call, 401, 'address_unavailable');
  }
});

test('an id of any length is merely not found', async () => {
  const {get} = await server.createAddress();
  await assertRefused(get(`/v1/messages/${'a'.repeat(300)}`), 404, 'not_found');
});

test('there is no call that sends mail, and unknown paths answer in our format', async () => {
  const address = await server.createAddress();
  await assertRefused(
    address.post('/v1/messages', {to: 'a@b.example'}),
    404,
    'not_found',
  );
  await assertRefused(address.get('/v1/messages/%zz'), 400, 'invalid_request');
});

test('the docs name every call and every setting', async () => {
  const reference = await readDoc('api.md');
  for (const {path, method, summary} of operations) {
    assert.ok(
      summary && reference.includes(`\`${method.toUpperCase()} ${path}\``),
      path,
    );
  }
  const manual = (await readDoc('deploying.md')) + (await readDoc('limits.md'));
  assert.deepEqual(
    Object.keys(SETTINGS).filter(name => !manual.includes(`\`${name}\``)),
    [],
  );
});

test("the docs' recipe waits for a code and prints it", async t => {
  const [, recipe] = /## Wait for a code.*?```sh\n(.*?)\n```/s.exec(
    await readDoc('api.md'),
  );
  assert.equal(recipe.split('\n').length, 3);
  const shell = spawn('sh', ['-ec', recipe], {
    env: {PATH: process.env.PATH, API: httpUrl},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => shell.kill());
  const lines = createInterface({input: shell.stdout})[Symbol.asyncIterator]();

  const {value: email} = await lines.next();
  await until(() => server.metric('waiting_calls'));
  await server.send(email, plainMail({subject: 'Your code is 072941'}));
  assert.equal((await lines.next()).value, '072941');
});
