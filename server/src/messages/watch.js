import {EventEmitter} from 'node:events';
import {subscribe} from '../db/subscribe.js';
import {rateLimited} from '../http/errors.js';
import {createTally} from '../limits/tally.js';

export const MAX_WAITS_PER_ADDRESS = 64;

/** Tells waiting calls when any process changes their inbox. */
export const openInboxWatch = async ({url, log, metrics}) => {
  const changes = new EventEmitter().setMaxListeners(0);
  const waits = createTally(MAX_WAITS_PER_ADDRESS);
  metrics.gauge('waiting_calls', 'List calls that wait for mail', waits.total);
  let ended = false;

  const wake = ids => ids.forEach(id => changes.emit(id));
  const wakeAll = () => wake(changes.eventNames());
  const {close} = await subscribe({
    url,
    log,
    channel: 'inbox_changed',
    onPayload: payload => wake(payload.split(',')),
    onResume: wakeAll,
  });

  /** Start before reading the inbox, so that no change falls between read and wait. */
  const watch = addressId => {
    let changed = false;
    let resume;
    const interrupt = () => {
      changed = true;
      resume?.();
    };
    const wait = async milliseconds => {
      if (!waits.enter(addressId)) {
        throw rateLimited('Too many waiting calls on this address', {
          retryAfter: 1,
        });
      }
      if (!changed) {
        const timer = setTimeout(interrupt, milliseconds);
        await new Promise(resolve => (resume = resolve));
        clearTimeout(timer);
      }
      changed = false;
      waits.leave(addressId);
    };
    changes.on(addressId, interrupt);
    return {wait, interrupt, stop: () => changes.off(addressId, interrupt)};
  };

  const endWaits = () => {
    ended = true;
    wakeAll();
  };

  return {watch, endWaits, allowsWaits: () => !ended, close};
};
