import {randomBytes} from 'node:crypto';

const TOKEN_PREFIX = 'dewpost-verify=';
const MAX_SHOWN = 20;
const MAX_SHOWN_LENGTH = 300;

export const newToken = () => TOKEN_PREFIX + randomBytes(16).toString('hex');

const shown = values =>
  values.slice(0, MAX_SHOWN).map(value => value.slice(0, MAX_SHOWN_LENGTH));

const isToken = value => value.startsWith(TOKEN_PREFIX);
const hasZoneAppended = (host, ourHost) => host.startsWith(`${ourHost}.`);

/** Hosts that receive the domain's mail elsewhere. A null MX has no host. */
export const otherMx = (mx, ourHost) =>
  shown(
    [...new Set(mx.map(({host}) => host))].filter(
      host => host && host !== ourHost && !hasZoneAppended(host, ourHost),
    ),
  );

const mxHint = (mx, ourHost) => {
  if (mx.some(({host}) => host === ourHost)) {
    return 'other_priority';
  }
  if (mx.some(({host}) => hasZoneAppended(host, ourHost))) {
    return 'zone_appended';
  }
  return mx.length > 0 ? 'wrong_target' : null;
};

/** `mx` is sorted best first. */
export const judgeMx = (mx, ourHost) => {
  const best = mx.filter(({priority}) => priority === mx[0].priority);
  const ok = best.length > 0 && best.every(({host}) => host === ourHost);
  return {
    ok,
    found: shown(mx.map(({priority, host}) => `${priority} ${host || '.'}`)),
    hint: ok ? null : mxHint(mx, ourHost),
  };
};

/** While the token of another device that holds the name stands, no claim beats it. */
export const judgeTxt = (txt, token, holderToken) => {
  const ok = txt.includes(token) && !txt.includes(holderToken);
  const tokens = txt.filter(isToken);
  return {
    ok,
    found: shown([...tokens, ...txt.filter(value => !isToken(value))]),
    hint: !ok && tokens.length > 0 ? 'old_token' : null,
  };
};
