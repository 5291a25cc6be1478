import {DNS_ANSWERS, rightRecords} from '../../dev/web/panel/dnsAnswers.js';
import {withClient} from '../../server/src/db/connect.js';

export const LONGEST_NAME = 'thirty.characters.in.this.name';

// Oldest first, each with the time that passes after it.
const POST = {newsletter: '3 days', pdf: '1 day', link: '4 minutes', code: '0'};

/** Ages the mail in the database, since the server's clock is every tour's. */
export const fillInbox = async (user, to, count = Infinity) => {
  await user.set({connected: false});
  for (const [sample, pause] of Object.entries(POST).slice(-count)) {
    await user.stack.sendSample(sample, to);
    await withClient(user.stack.server.settings.DATABASE_URL, client =>
      client.query(
        'update messages set received_at = received_at - $2::interval where recipient = $1',
        [to, pause],
      ),
    );
  }
  await user.set({connected: true});
};

/** From Home, and back to it. */
export const subscribe = async user => {
  await user.press('address.add');
  await user.press('premium.buy.month');
  await user.find('tablist', 'address.yours').waitFor();
  await user.skipToast();
};

/** From the Custom address screen to Home. */
export const create = async (user, name) => {
  await user.type(name);
  await user.press('custom.create');
  await user.see('address.label');
  await user.skipToast();
};

export const addAddress = async (user, name, domain) => {
  await user.ask('address.add');
  await user.answer('custom.title');
  await user.choose(new RegExp(domain));
  await create(user, name);
};

export const openDomains = async user => {
  await user.tab('tab.More');
  await user.press('domain.listTitle');
};

/** From the Add Domain screen. Gives the domain as the server lists it. */
export const submitDomain = async (user, name) => {
  await user.type(name);
  const [response] = await Promise.all([
    user.page.waitForResponse(
      reply => reply.url().endsWith('/v1/domains') && reply.status() === 201,
    ),
    user.press('domain.continue'),
  ]);
  await user.see('domain.record.title');
  return response.json();
};

export const publish = (user, domain, answer) =>
  user.api.put(
    `/dev/dns/${domain.name}`,
    DNS_ANSWERS[answer](rightRecords(domain)),
  );

export const verifyWith = async (user, domain, answer) => {
  await publish(user, domain, answer);
  await user.press('domain.verify');
};
