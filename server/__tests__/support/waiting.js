import assert from 'node:assert/strict';
import {MAX_WAIT_SECONDS} from '@dewpost/rules';
import {SECOND} from '../../src/units.js';
import {bodyOf} from './api.js';
import {until} from './until.js';

/** Leaves the server's one waiting call. `subjects()` fails if it merely ran out. */
export const startWaiting = async (server, address) => {
  const {get} = server.as(address);
  const {revision} = await bodyOf(get('/v1/messages'));
  const runsOut = performance.now() + MAX_WAIT_SECONDS * SECOND;
  const call = get(`/v1/messages?after=${revision}&wait=${MAX_WAIT_SECONDS}`);
  await until(async () => (await server.metric('waiting_calls')) === 1);
  return {
    subjects: async () => {
      const {messages} = await bodyOf(call);
      assert.ok(performance.now() < runsOut, 'The call was not woken');
      return messages.map(({subject}) => subject);
    },
  };
};
