import {domainToASCII} from 'node:url';
import {foldLocalPart, splitEmail} from '@dewpost/rules';
import {expiryCutoff, LIVE_ADDRESSES} from '../addresses/state.js';
import {createBatcher} from '../batcher.js';
import {wasRolledBack} from '../db/database.js';
import {oursAmong} from '../domains/ours.js';
import {hasRoomForOperatorMail} from '../feedback/operatorMail.js';
import {notReceiving, operatorFull, unknownRecipient} from './replies.js';

const OPERATOR_NAMES = ['postmaster', 'abuse'];

// Not `foldDomain`, which would also find our domain inside a URL.
const asciiDomain = domain =>
  /[/\\?#%:]/.test(domain) ? '' : domainToASCII(domain).replace(/\.$/, '');

const mailboxOf = recipient => {
  const {localPart, domain} = splitEmail(recipient);
  const [name] = localPart.replace(/^"(.*)"$/, '$1').split('+', 1);
  return {
    localPart: foldLocalPart(name),
    domain: domain && asciiDomain(domain),
  };
};

// The subqueries hide the array length from the planner, which would otherwise replan each call.
const findAddresses = ({db, clock}, mailboxes) =>
  db.rows(
    `select found.id, found.read_only_reason
     from unnest((select $2::text[]), (select $3::text[]))
       with ordinality as mailbox (domain, local_part, ordinal)
     left join lateral (
       select a.id, a.read_only_reason from ${LIVE_ADDRESSES} a
       where a.domain = mailbox.domain and a.local_part = mailbox.local_part and not a.moved
       limit 1
     ) found on true
     order by mailbox.ordinal`,
    [
      expiryCutoff(clock),
      mailboxes.map(({domain}) => domain),
      mailboxes.map(({localPart}) => localPart),
    ],
  );

// RFC 5321 also requires a bare <postmaster>, with no domain.
const isOperator = async (context, {localPart, domain}) =>
  OPERATOR_NAMES.includes(localPart) &&
  (domain === null || (await oursAmong(context, [domain])).length > 0);

/** A function from an envelope recipient to its address id, or null for the operator. */
export const createRouter = context => {
  const findAddress = createBatcher({
    run: mailboxes => findAddresses(context, mailboxes),
    concurrency: 1,
    maxSize: 500,
    isRetryable: wasRolledBack,
  });

  return async recipient => {
    const mailbox = mailboxOf(recipient);
    if (await isOperator(context, mailbox)) {
      if (!(await hasRoomForOperatorMail(context))) {
        throw operatorFull();
      }
      return null;
    }
    const address = await findAddress(mailbox);
    if (!address.id) {
      throw unknownRecipient();
    }
    if (address.read_only_reason) {
      throw notReceiving();
    }
    return address.id;
  };
};
