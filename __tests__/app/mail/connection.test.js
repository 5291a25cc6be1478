import {killApp, startApp} from '../../support/app';
import {hang, page, unreachable} from '../../support/faults';
import {pass, settle} from '../../support/time';
import {expectRows, shown, shownAddress, tap} from '../../support/user';
import {ANY, forward, POLL, WAIT, wire} from '../../support/wire';
import {goOffline, goOnline, mailTo, startFree} from '../../support/world';

test('a cold start offline shows the saved list, and recovers with no tap', async () => {
  const address = await startFree();
  await mailTo(address, {subject: 'Saved'});
  await killApp();
  await mailTo(address, {subject: 'Missed'});
  await goOffline();
  await startApp();
  expect(shownAddress()).toBe(address.email);
  await tap('Open inbox');
  expect(shown()).toContain('Offline');
  expectRows('Saved');

  await goOnline();
  expect(shown()).not.toContain('Offline');
  expectRows('Missed', 'Saved');
});

test('failed calls come ever further apart, but never stop', async () => {
  await startFree();
  await settle(() => wire.spoil(ANY, page(503)));
  const early = await wire.callsDuring(() => pass(8), POLL);
  await pass(24);
  const late = await wire.callsDuring(() => pass(16), POLL);
  expect(early.length).toBeGreaterThanOrEqual(4);
  expect(late.length).toBeGreaterThanOrEqual(1);
  expect(late.length).toBeLessThanOrEqual(3);
});

test.each([
  ['a proxy that cuts', page(504)],
  [
    'a stopping server that ends',
    async call => call.answer(await forward(call)),
  ],
])('%s each waiting call causes no banner and no rush', async (_, fault) => {
  wire.spoil(WAIT, fault);
  await startFree();
  await pass(15);
  expect(shown()).not.toMatch(/Offline|unavailable/);
  expect(wire.calls(WAIT).length).toBeLessThanOrEqual(7);
});

test('a waiting call that died with the network is replaced at the first failure', async () => {
  wire.spoilOnce(WAIT, hang);
  const address = await startFree();
  wire.spoil(/^GET/, unreachable, 2);
  await pass(11);
  expect(shown()).not.toContain('Offline');
  await mailTo(address);
  expectRows('Hello');
});

test('one route that a proxy always refuses causes no rush of calls', async () => {
  wire.spoil('PATCH /v1/device', page(405));
  await startFree();
  expect((await wire.callsDuring(() => pass(20))).length).toBeLessThan(30);
  expect(shown()).not.toContain('Offline');
});

test.each([
  ['offline', unreachable],
  ['in an outage', page(503)],
])('a message opened %s loads by itself afterwards', async (_, fault) => {
  await mailTo(await startFree(), {body: 'Worth the wait'});
  wire.spoil(ANY, fault);
  await tap(/Hello/);
  expect(shown()).toContain('Could not load');
  wire.mend();
  await pass(2);
  expect(shown()).toContain('Worth the wait');
});

test('a message loads after the second of two outages within ten seconds', async () => {
  const address = await startFree();
  for (const subject of ['First', 'Second']) {
    await mailTo(address, {subject, body: `${subject} body`});
  }
  await goOffline();
  await tap(/First/);
  await goOnline();
  await goOffline();
  await tap('Back', /Second/);
  await goOnline();
  await pass(10);
  expect(shown()).toContain('Second body');
});
