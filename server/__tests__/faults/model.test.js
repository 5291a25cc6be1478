import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {withClient} from '../../src/db/connect.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {createModel} from './model/model.js';
import {pick, STEPS} from './model/steps.js';

const RUN = {seed: 3, numRuns: 200, unbiased: true};

const WEIGHTS = {
  create: 8,
  add: 22,
  change: 10,
  remove: 4,
  erase: 1,
  subscribe: 9,
  deliver: 18,
  deliverByName: 8,
  flood: 1,
  read: 12,
  wait: 7,
};

// A run that met none of these would prove little.
const MUST_MEET = [
  'create address_taken',
  'add premium_required',
  'add limit_reached',
  'change done',
  'change premium_required',
  'remove done',
  'remove last_address',
  'erase done',
  'deliver 450',
  'deliverByName 550',
  'flood 250',
  'read done',
  'wait expired',
];

const turns = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  who: fc.nat(),
  dice: fc.nat(),
});

// Read past the API, where looking would count as use.
const EVERYTHING = `select
  (select coalesce(json_object_agg(a.id, array(
     select subject from messages where address_id = a.id order by arrival desc
   )), '{}') from addresses a) as inboxes,
  (select count(*) from devices) as devices,
  (select count(*) from devices where is_premium) as subscribers,
  (select count(*) from subscriptions) as receipts,
  (select count(*) from messages) as mails,
  (select coalesce(sum(length(raw)), 0) from message_sources) as bytes,
  (select count(*) from message_renderings where message_id not in (select id from messages))
    + (select count(*) from seats where device_id not in (select id from devices)) as orphans`;

const everythingIn = model => {
  const devices = model.devices();
  const mails = model.addresses().flatMap(({subjects}) => subjects);
  return {
    inboxes: Object.fromEntries(
      model
        .addresses()
        .map(({client, subjects}) => [client.address_id, subjects]),
    ),
    devices: devices.length,
    subscribers: devices.filter(model.isPremium).length,
    receipts: devices.reduce((sum, {receipts}) => sum + receipts, 0),
    mails: mails.length,
    bytes: mails.map(subject => plainMail({subject})).join('').length,
    orphans: 0,
  };
};

test('a seeded random run matches the model after every step, with no orphans', async t => {
  const server = await testServer({}, t);
  const model = createModel();
  const met = new Set();

  await withClient(server.settings.DATABASE_URL, async database => {
    for (const [index, {kind, who, dice}] of fc.sample(turns, RUN).entries()) {
      const address = pick(model.addresses(), who);
      const step = address ? kind : 'create';
      const label = `Step ${index}`;
      try {
        met.add(
          `${step} ${await STEPS[step]({server, model, address, dice, label})}`,
        );
        assert.deepEqual(
          (await database.query(EVERYTHING)).rows[0],
          everythingIn(model),
        );
      } catch (error) {
        t.diagnostic(`${label}: ${step}`);
        throw error;
      }
    }
  });
  assert.deepEqual(
    MUST_MEET.filter(outcome => !met.has(outcome)),
    [],
  );
});
