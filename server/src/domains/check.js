import {lockUntilCommit} from '../db/locks.js';
import {judgeMx, judgeTxt, otherMx} from './findings.js';
import {lookUp} from './lookUp.js';
import {DOMAIN_COLUMNS} from './present.js';

const FAILURES_TO_SUSPEND = 3;

/** The old holder keeps its addresses, secrets and mail, but not their names. */
const takeFrom = async (tx, holder) => {
  await tx.rows(
    `update private_domains set state = 'moved', findings = null where id = $1`,
    [holder.id],
  );
  await tx.rows(
    `update addresses set moved = true where id = any(array(
       select id from addresses where private_domain_id = $1 order by id for update
     ))`,
    [holder.id],
  );
};

const afterFailure = (domain, countsFailure) => {
  if (!countsFailure || !domain.holds_name) {
    return domain;
  }
  const failures = domain.failures + 1;
  return {
    failures,
    state: failures >= FAILURES_TO_SUSPEND ? 'broken' : domain.state,
  };
};

/** Looks a claim up and applies the answer. Gives nothing if it was removed meanwhile. */
export const checkDomain = async (context, {id, name}, {countsFailure}) => {
  const {db, clock, settings} = context;
  const answers = await lookUp(context, name);

  return db.transaction(async tx => {
    await lockUntilCommit(tx, `domain ${name}`);
    const claims = await tx.rows(
      `select ${DOMAIN_COLUMNS} from private_domains
       where id = $1 or (name = $2 and holds_name) for no key update`,
      [id, name],
    );
    const domain = claims.find(claim => claim.id === id);
    const holder = claims.find(claim => claim.id !== id);
    if (!domain) {
      return undefined;
    }
    const mx = judgeMx(answers.mx, settings.MX_HOST);
    const txt = judgeTxt(answers.txt, domain.token, holder?.token);
    const passed = mx.ok && txt.ok;
    if (passed && holder) {
      await takeFrom(tx, holder);
    }
    const {state, failures} = passed
      ? {state: 'verified', failures: 0}
      : afterFailure(domain, countsFailure);
    const others = JSON.stringify(otherMx(answers.mx, settings.MX_HOST));
    return tx.row(
      `update private_domains
       set state = $2, failures = $3, findings = $4, other_mx = $5, checked_at = $6
       where id = $1 returning ${DOMAIN_COLUMNS}`,
      [id, state, failures, {mx, txt}, others, clock.now()],
    );
  });
};
