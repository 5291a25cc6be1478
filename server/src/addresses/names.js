import {randomInt} from 'node:crypto';
import {
  domainProblem,
  foldDomain,
  foldLocalPart,
  localPartProblem,
} from '@dewpost/rules';
import {invalidDomain, invalidLocalPart} from '../http/errors.js';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789';
const RANDOM_LENGTH = 10;

const pick = choices => choices[randomInt(choices.length)];

const randomLocalPart = () =>
  Array.from({length: RANDOM_LENGTH}, () => pick(ALPHABET)).join('');

const ownDomainId = async (tx, device, name) => {
  const own =
    device.is_premium &&
    !domainProblem(name) &&
    (await tx.row(
      `select id from private_domains
       where device_id = $1 and name = $2 and state = 'verified' for share`,
      [device.id, name],
    ));
  if (!own) {
    throw invalidDomain('unknown');
  }
  return own.id;
};

/** The checked name that a device asked for. What it left out is random. */
export const chooseName = async (tx, {settings, device, wish, avoidDomain}) => {
  const sharedDomains = settings.SHARED_DOMAINS;
  const domain = foldDomain(
    wish.domain ?? pick(sharedDomains.filter(name => name !== avoidDomain)),
  );
  const shared = sharedDomains.includes(domain);
  const localPart = foldLocalPart(wish.local_part ?? randomLocalPart());
  const problem = localPartProblem(localPart, {shared});
  if (problem) {
    throw invalidLocalPart(problem);
  }
  const domainId = shared ? null : await ownDomainId(tx, device, domain);
  return {localPart, domain, domainId};
};
