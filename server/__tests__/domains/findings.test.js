import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  judgeMx,
  judgeTxt,
  newToken,
  otherMx,
} from '../../src/domains/findings.js';
import {lookUp} from '../../src/domains/lookUp.js';
import {createResolver} from '../../src/domains/resolver.js';
import {RCODE, startDnsResponder} from '../support/dnsResponder.js';

const OURS = 'mx.dewpost.test';
const token = newToken();

/** Looks a zone up with the production resolver, over UDP. */
const lookUpZone = async (zone, DNS_SECONDS = 20) => {
  const responder = await startDnsResponder(zone);
  const settings = {DNS_SERVERS: [responder.address], DNS_SECONDS};
  return lookUp(
    {settings, resolver: createResolver(settings)},
    'own.example',
  ).finally(responder.close);
};

for (const [what, found, hint, others] of [
  ['our host alone', [`10 ${OURS}`], null, []],
  ['a backup behind ours', [`0 ${OURS}`, '20 b.example'], null, ['b.example']],
  [
    'another host ahead',
    ['5 b.example', `10 ${OURS}`],
    'other_priority',
    ['b.example'],
  ],
  ['the zone appended', [`10 ${OURS}.own.example`], 'zone_appended', []],
  ['another host', ['10 b.example'], 'wrong_target', ['b.example']],
  ['a null MX', ['0 .'], 'wrong_target', []],
]) {
  test(`MX with ${what}`, async () => {
    const {mx} = await lookUpZone({
      MX: [...found].reverse().map(line => line.toUpperCase()),
    });
    assert.deepEqual(judgeMx(mx, OURS), {ok: hint === null, found, hint});
    assert.deepEqual(otherMx(mx, OURS), others);
  });
}

test('MX with another host at the same priority', async () => {
  const {mx} = await lookUpZone({MX: [`10 ${OURS}`, '10 b.example']});
  assert.equal(judgeMx(mx, OURS).hint, 'other_priority');
});

for (const [what, TXT, ok, hint] of [
  [
    'the token among other records',
    [['v=spf1 -all'], [token], [newToken()]],
    true,
    null,
  ],
  ['the token in chunks', [[token.slice(0, 9), token.slice(9)]], true, null],
  ['one pair of quotes', [[`"${token}"`]], true, null],
  ['two pairs of quotes', [[`""${token}""`]], false, null],
  [
    'the token across two records',
    [[token.slice(0, 9)], [token.slice(9)]],
    false,
    null,
  ],
  ['the token inside other text', [[`v=spf1 ${token}`]], false, null],
  ["another claim's token", [[newToken()]], false, 'old_token'],
]) {
  test(`TXT with ${what}`, async () => {
    const finding = judgeTxt((await lookUpZone({TXT})).txt, token);
    assert.deepEqual(
      [finding.ok, finding.hint, finding.found.length],
      [ok, hint, TXT.length],
    );
  });
}

test('no such name and no such record are definite answers', async () => {
  for (const zone of [{rcode: RCODE.NXDOMAIN}, {}]) {
    assert.deepEqual(await lookUpZone(zone), {mx: [], txt: []});
  }
});

test('SERVFAIL, a refusal and silence are not', async () => {
  const indefinite = {code: 'dns_unavailable'};
  await assert.rejects(lookUpZone({rcode: RCODE.SERVFAIL}), indefinite);
  await assert.rejects(lookUpZone({rcode: RCODE.REFUSED}), indefinite);
  await assert.rejects(lookUpZone({silent: true}, 0.1), indefinite);
});
