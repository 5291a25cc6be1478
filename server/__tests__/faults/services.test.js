import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {bodyOf, statusesOf} from '../support/api.js';
import {verifiedDomain} from '../support/domains.js';
import {FAULTS} from '../support/faults.js';
import {listen} from '../support/proxy.js';
import {testServer} from '../support/server.js';
import {until} from '../support/until.js';
import {startWaiting} from '../support/waiting.js';

// More than any pool has connections, so a call that held one would show.
const CALLS = 12;
// No time-out comes to the rescue of a delivery that waits for a service.
const PATIENT = {SERVICE_SECONDS: 3600, DNS_SECONDS: 3600};

const relay = {greet: socket => socket.destroy()};
const {port} = await listen({after}, socket => relay.greet(socket));
const server = await testServer({
  ...PATIENT,
  RELAY_URL: `smtp://127.0.0.1:${port}`,
  OPERATOR_EMAIL: 'operator@example.com',
});
const {pushSender, verifier, resolver, clock} = server.standIns;

const assertAccepted = async recipient =>
  assert.deepEqual(
    await server.replyCodes(...Array(CALLS).fill(recipient)),
    Array(CALLS).fill(250),
  );

const assertDelivers = async address => {
  const waiting = await startWaiting(server, address);
  await assertAccepted(address);
  assert.ok((await waiting.subjects()).length > 0);
  assert.equal((await address.messages()).length, CALLS);
};

const untilCalled = ({mock}, count) => until(() => mock.callCount() >= count);

for (const [fails, fault] of Object.entries(FAULTS)) {
  /** Breaks a method. `release` fails the calls that hang, so that the test can end. */
  const breakMethod = (t, service, method) => {
    let release;
    const released = new Promise(resolve => (release = resolve));
    const broken = t.mock.method(service, method, () =>
      Promise.race([fault(), released.then(FAULTS.rejects)]),
    );
    t.after(() => release());
    return {broken, release};
  };

  /** Delivers while calls and a job are all at the mercy of the service. */
  const assertDeliversDespite = async ({broken, release}, address, call) => {
    const statuses = statusesOf(CALLS, call);
    await untilCalled(broken, CALLS);
    await clock.advance(8);
    const jobs = server.runDueJobs();
    await untilCalled(broken, CALLS + 1);
    await assertDelivers(address);

    release();
    assert.deepEqual(await statuses, {503: CALLS});
    await jobs;
    await server.deliver(address);
  };

  test(`mail is delivered while the push sender ${fails}`, async t => {
    const address = await server.createAddress();
    await bodyOf(address.patch('/v1/device', {push_token: 'token'}), 204);
    const {broken} = breakMethod(t, pushSender, 'send');
    await assertDelivers(address);
    assert.equal(broken.mock.callCount(), CALLS);
  });

  test(`mail is delivered while the verifier ${fails}`, async t => {
    const {add, put, receipt} = await server.createSubscriber();
    await assertDeliversDespite(
      breakMethod(t, verifier, 'verify'),
      await add(),
      () => put('/v1/entitlement', {receipt}),
    );
  });

  test(`mail is delivered while the resolver ${fails}`, async t => {
    const {owner, name, path} = await verifiedDomain(server, {plan: 'month'});
    await assertDeliversDespite(
      breakMethod(t, resolver, 'resolveMx'),
      await owner.add({domain: name}),
      () => owner.post(`${path}/verify`),
    );
  });
}

for (const [fails, greet] of Object.entries({
  hangs: () => {},
  refuses: socket => socket.end('554 Go away\r\n'),
  resets: socket => socket.resetAndDestroy(),
})) {
  test(`mail and feedback are taken while the relay ${fails}`, async t => {
    const broken = t.mock.method(relay, 'greet', socket => {
      t.after(() => socket.destroy());
      greet(socket);
    });
    const address = await server.createAddress();
    await bodyOf(address.post('/v1/feedback', {body: 'Is anyone there?'}), 201);
    await assertAccepted({email: 'postmaster@dewpost.test'});
    await untilCalled(broken, CALLS);
    await assertDelivers(address);
    assert.deepEqual(
      await server.sql('select from feedback where forward_at is null'),
      [],
    );
  });
}
