import {callService} from '../callService.js';
import {dnsUnavailable} from '../http/errors.js';

const DEFINITELY_NONE = ['ENOTFOUND', 'ENODATA'];

const ask = (seconds, question) =>
  callService(seconds, question).catch(cause => {
    if (DEFINITELY_NONE.includes(cause?.code)) {
      return [];
    }
    throw dnsUnavailable('DNS gave no definite answer', {cause});
  });

/** MX records, best first, with folded host names. */
export const lookUpMx = async ({resolver}, name, seconds) =>
  (await ask(seconds, () => resolver.resolveMx(name)))
    .map(({exchange, priority}) => ({
      host: exchange.toLowerCase().replace(/\.$/, ''),
      priority,
    }))
    .sort((one, other) => one.priority - other.priority);

const lookUpTxt = async ({resolver}, name, seconds) =>
  (await ask(seconds, () => resolver.resolveTxt(name))).map(chunks =>
    chunks
      .join('')
      .trim()
      .replace(/^"(.*)"$/, '$1'),
  );

/** Both kinds of record at a name. Rejects unless both answers are definite. */
export const lookUp = async (context, name) => {
  const seconds = context.settings.DNS_SECONDS;
  const [mx, txt] = await Promise.all([
    lookUpMx(context, name, seconds),
    lookUpTxt(context, name, seconds),
  ]);
  return {mx, txt};
};
