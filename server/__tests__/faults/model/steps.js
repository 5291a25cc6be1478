import assert from 'node:assert/strict';
import {MAX_MESSAGES} from '@dewpost/rules';
import {bodyOf} from '../../support/api.js';
import {plainMail} from '../../support/smtp.js';

const NAMES = ['ash', 'birch', 'cedar', 'elm', 'fir', 'oak', 'pine', 'yew'];
const DOMAIN = 'dewpost.test';
// Multiples of four, so that no step lands on the edge of a week or of 30 days.
const LEAPS = [4, 4, 8, 8, 24];

export const pick = (choices, dice) => choices[dice % choices.length];

const nameOf = dice => ({local_part: pick(NAMES, dice), domain: DOMAIN});
const emailOf = dice => `${pick(NAMES, dice)}@${DOMAIN}`;

/** Makes a call that must be refused with `refusal`, or else succeed. */
const attempt = async (call, refusal, onSuccess) => {
  const {status, body} = await call;
  assert.equal(status < 300 ? 'done' : body.code, refusal || 'done');
  if (!refusal) {
    onSuccess(body);
  }
  return refusal || 'done';
};

const send = async ({server, model}, email, subject) => {
  const holder = model.holderOf(email);
  const expected = (!holder && 550) || (model.works(holder) ? 250 : 450);
  assert.equal((await server.send(email, plainMail({subject}))).code, expected);
  if (expected === 250) {
    model.receive(holder, subject);
  }
  return expected;
};

const asCaller = step => turn => {
  turn.model.use(turn.address);
  return step({...turn, ...turn.address});
};

/** Each does one thing to the server and the model alike, and names its outcome. */
export const STEPS = {
  create: ({server, model, dice}) =>
    attempt(
      server.api.post('/v1/addresses', nameOf(dice)),
      model.holderOf(emailOf(dice)) && 'address_taken',
      issued => model.add(server.as(issued)),
    ),

  add: asCaller(({server, model, client, device}) =>
    attempt(
      client.post('/v1/addresses'),
      model.isPremium(device)
        ? model.isFull(device) && 'limit_reached'
        : 'premium_required',
      issued => model.add(server.as(issued), device),
    ),
  ),

  change: asCaller(({server, model, address, client, dice}) =>
    attempt(
      client.post('/v1/addresses/current/change', nameOf(dice)),
      model.works(address)
        ? model.holderOf(emailOf(dice)) && 'address_taken'
        : 'premium_required',
      issued => model.replace(address, server.as(issued)),
    ),
  ),

  remove: asCaller(({model, address, client, device}) =>
    attempt(
      client.delete(`/v1/addresses/${client.address_id}`),
      model.on(device).length === 1 && 'last_address',
      () => model.remove(address),
    ),
  ),

  erase: asCaller(({model, client, device}) =>
    attempt(client.delete('/v1/device'), null, () =>
      model.on(device).forEach(model.remove),
    ),
  ),

  subscribe: asCaller(async ({server, model, client, device}) => {
    await server.subscribe(client);
    model.subscribe(device);
    return 'done';
  }),

  deliver: turn => send(turn, turn.address.client.email, turn.label),

  deliverByName: turn => send(turn, emailOf(turn.dice), turn.label),

  flood: async turn => {
    const {client, subjects} = turn.address;
    for (let count = subjects.length; count < MAX_MESSAGES; count += 1) {
      await send(turn, client.email, `${turn.label}.${count}`);
    }
    return send(turn, client.email, turn.label);
  },

  /** Lists, opens one mail so that it has a rendering, and deletes the newest. */
  read: asCaller(async ({model, client, device, subjects, dice}) => {
    assert.deepEqual(
      (await client.addresses()).map(({email, read_only}) => [
        email,
        !read_only,
      ]),
      model.on(device).map(own => [own.client.email, model.works(own)]),
    );
    const messages = await client.messages();
    assert.deepEqual(
      messages.map(({subject}) => subject),
      subjects,
    );
    if (messages.length === 0) {
      return 'empty';
    }
    await client.open(pick(messages, dice).id);
    await bodyOf(client.delete(`/v1/messages/${messages[0].id}`), 204);
    subjects.shift();
    return 'done';
  }),

  wait: async ({server, model, dice}) => {
    const before = model.addresses().length;
    await server.advance(pick(LEAPS, dice));
    model.advance(pick(LEAPS, dice));
    return model.addresses().length < before ? 'expired' : 'done';
  },
};
