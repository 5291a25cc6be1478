import assert from 'node:assert/strict';
import {test} from 'node:test';
import {testServer} from '../support/server.js';
import {until} from '../support/until.js';

test('the 30 days run from the end of the longer of two subscriptions, whichever is asked about last', async t => {
  const server = await testServer({}, t);
  const address = await server.createSubscriber({plan: 'month'});
  const weekly = await server.subscribe(address, {plan: 'week'});

  const {verify} = server.standIns.verifier;
  t.mock.method(server.standIns.verifier, 'verify', async receipt => {
    if (receipt === weekly) {
      await until(
        async () =>
          (await server.sql('select from subscriptions where lapsed')).length >
          0,
      );
    }
    return verify(receipt);
  });
  await server.advance(59);
  assert.deepEqual(await server.replyCodes(address), [250]);
  await server.advance(2);
  assert.deepEqual(await server.replyCodes(address), [550]);
});
