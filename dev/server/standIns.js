import {explainFailure} from '../../server/src/db/explain.js';
import {createLog} from '../../server/src/monitoring/log.js';
import {openClock} from './clock.js';
import {createPushSender} from './pushSender.js';
import {createResolver} from './resolver.js';
import {openState} from './state.js';
import {createVerifier} from './verifier.js';

export const openStandIns = async ({DATABASE_URL: url, LOG_LEVEL}) => {
  const database = {url, log: createLog(LOG_LEVEL)};
  const state = await openState(database).catch(explainFailure(url));
  const clock = await openClock(state, database);
  return {
    services: {
      clock,
      resolver: createResolver(state),
      verifier: createVerifier(state, clock),
      pushSender: createPushSender(),
    },
    close: async () => {
      await clock.close();
      await state.close();
    },
  };
};
