import assert from 'node:assert/strict';
import {after} from 'node:test';
import axios from 'axios';
import {openPhone} from './phone.js';
import {startStack} from './stack.js';

/** Await it once at the top of a test file; all of it ends with the file. */
export const setUpJourneys = async env => {
  const stack = await startStack(env);
  after(stack.close);
  return {
    ...stack,

    /** Calls the server directly, for the API and the /dev controls. */
    api: axios.create({baseURL: stack.server.httpUrl, proxy: false}),

    /** The phone ends with test `t`, and fails it if any page threw. */
    openPhone: async (t, options) => {
      const phone = await openPhone(stack, options);
      t.after(async () => {
        await phone.close();
        assert.deepEqual(phone.errors, []);
      });
      return phone;
    },
  };
};
