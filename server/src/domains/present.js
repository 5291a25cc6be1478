import {DAY, earlier} from '../units.js';

const MX_PRIORITY = 10;
const UNCHECKED = {ok: false, found: [], hint: null};

export const DOMAIN_COLUMNS =
  'id, name, token, state, holds_name, failures, findings, other_mx, created_at, checked_at';

/** A claim made before this that is still pending has failed. */
export const pendingCutoff = clock => earlier(clock.now(), 7 * DAY);

const suspendedReason = (state, isPremium) =>
  ({
    pending: null,
    verified: isPremium ? null : 'premium',
    broken: 'dns',
    moved: 'moved',
  })[state];

export const presentDomain = ({settings, clock}, caller, domain) => {
  const {id, name, token, state, findings, other_mx, checked_at} = domain;
  const reason = suspendedReason(state, caller.is_premium);
  const hasFailed =
    state === 'pending' && domain.created_at <= pendingCutoff(clock);
  const {mx = UNCHECKED, txt = UNCHECKED} = findings ?? {};
  return {
    id,
    name,
    status: (reason && 'suspended') ?? (hasFailed ? 'failed' : state),
    suspended_reason: reason,
    checked_at,
    other_mx,
    records: [
      {
        type: 'MX',
        host: name,
        value: settings.MX_HOST,
        priority: MX_PRIORITY,
        ...mx,
      },
      {type: 'TXT', host: name, value: token, ...txt},
    ],
  };
};
