import {domainProblem, foldDomain, MAX_PRIVATE_DOMAINS} from '@dewpost/rules';
import {deleteAddresses} from '../addresses/remove.js';
import {withDevice} from '../devices/lock.js';
import {
  invalidDomain,
  lastAddress,
  limitReached,
  notFound,
} from '../http/errors.js';
import {newToken, otherMx} from './findings.js';
import {lookUpMx} from './lookUp.js';
import {oursAmong} from './ours.js';
import {DOMAIN_COLUMNS} from './present.js';

// Adding waits only briefly for DNS, since the answer is just a warning.
const GLANCE_SECONDS = 2;

export const listDomains = (db, caller) =>
  db.rows(
    `select ${DOMAIN_COLUMNS} from private_domains where device_id = $1
     order by created_at, name`,
    [caller.device_id],
  );

export const findDomain = async (db, caller, id) => {
  const domains = await listDomains(db, caller);
  const domain = domains.find(own => own.id === id.toLowerCase());
  if (!domain) {
    throw notFound();
  }
  return domain;
};

const withParents = name =>
  name.split('.').map((label, index, labels) => labels.slice(index).join('.'));

export const addDomain = async (context, caller, typed) => {
  const {settings, clock} = context;
  const name = foldDomain(typed);
  const problem =
    domainProblem(name) ??
    domainProblem(name, await oursAmong(context, withParents(name)));
  if (problem) {
    throw invalidDomain(problem);
  }
  const mx = await lookUpMx(context, name, GLANCE_SECONDS).catch(() => []);
  const others = JSON.stringify(otherMx(mx, settings.MX_HOST));

  return withDevice(context, caller, async (tx, device) => {
    const domains = await listDomains(tx, caller);
    if (
      domains.filter(own => own.name !== name).length >= MAX_PRIVATE_DOMAINS
    ) {
      throw limitReached();
    }
    return (
      domains.find(own => own.name === name) ??
      tx.row(
        `insert into private_domains (device_id, name, token, other_mx, created_at)
         values ($1, $2, $3, $4, $5) returning ${DOMAIN_COLUMNS}`,
        [device.id, name, newToken(), others, clock.now()],
      )
    );
  });
};

export const removeDomain = (context, caller, domainId) =>
  withDevice(context, caller, async (tx, {addresses}) => {
    const {id} = await findDomain(tx, caller, domainId);
    if (addresses.every(address => address.private_domain_id === id)) {
      throw lastAddress();
    }
    await deleteAddresses(tx, 'private_domain_id', id);
    await tx.rows('delete from private_domains where id = $1', [id]);
  });
