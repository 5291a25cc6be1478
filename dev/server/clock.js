import {subscribe} from '../../server/src/db/subscribe.js';
import {DAY} from '../../server/src/units.js';

const KEY = 'clock';

/** Real time plus a lead, which all dev servers on one database share. */
export const openClock = async (state, {url, log}) => {
  let lead = 0;
  const catchUp = async () => {
    const stored = (await state.read(KEY)) ?? 0;
    lead = Math.max(lead, stored);
  };
  const follow = () =>
    catchUp().catch(err => log.warn({err}, 'clock not read'));

  await catchUp();
  const {close} = await subscribe({
    url,
    log,
    channel: 'dev_state',
    onPayload: key => key === KEY && follow(),
    onResume: follow,
  });

  return {
    now: () => new Date(Date.now() + lead),
    advance: days => {
      lead += Math.round(days * DAY);
      return state.write(KEY, lead);
    },
    close,
  };
};
