import pTimeout from 'p-timeout';
import {SECOND} from '../units.js';
import {createClient} from './connect.js';

const RETRY_DELAY = SECOND / 4;
const HEARTBEAT = 5 * SECOND;

/**
 * Hears a NOTIFY channel across lost connections. Whatever was sent during a
 * gap is gone, so `onResume` is called after each one.
 */
export const subscribe = async ({url, channel, onPayload, onResume, log}) => {
  let client;
  let timer;
  let closed = false;

  const schedule = (work, delay) => {
    clearTimeout(timer);
    timer = closed ? undefined : setTimeout(work, delay);
  };

  // A listener only reads, so it would never notice a link that went silent.
  const beat = async () => {
    const current = client;
    schedule(beat, 2 * HEARTBEAT);
    await current.query('select').catch(() => current.end());
  };

  const connect = async () => {
    client = createClient(url, {query_timeout: HEARTBEAT});
    client.on('notification', ({payload}) => onPayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      client.end();
      throw error;
    }
    client.once('end', () => {
      if (!closed) {
        log.warn({channel}, 'live updates interrupted');
        schedule(reconnect, 0);
      }
    });
    schedule(beat, HEARTBEAT);
  };

  const resume = () => {
    log.warn({channel}, 'live updates resumed');
    onResume();
  };
  const reconnect = () =>
    connect().then(resume, () => schedule(reconnect, RETRY_DELAY));

  await connect();
  return {
    close: () => {
      closed = true;
      clearTimeout(timer);
      // A silent link never acknowledges the goodbye.
      return pTimeout(client.end(), {milliseconds: SECOND, message: false});
    },
  };
};
