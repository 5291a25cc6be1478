import {
  addAddress,
  create,
  openDomains,
  publish,
  submitDomain,
  subscribe,
  verifyWith,
} from '../steps.js';

const pass = async (user, ...spans) => {
  for (const advance_days of spans) {
    await user.api.post('/dev/clock', {advance_days});
  }
  await user.page.reload();
};

const add = async (user, name) => {
  await user.press('domain.add');
  return submitDomain(user, name);
};

const addVerified = async (user, name) => {
  const domain = await add(user, name);
  await verifyWith(user, domain, 'Both records, correct');
  await user.see('domain.readyTitle');
  await user.back();
  return domain;
};

const takeOnAnotherPhone = async (user, name) => {
  const post = async (...call) => (await user.api.post(...call)).data;
  const {address_id, secret} = await post('/v1/addresses', {});
  const rival = {headers: {Authorization: `Bearer ${address_id}.${secret}`}};
  const receipt = await post('/dev/receipts', {plan: 'month'});
  await user.api.put('/v1/entitlement', receipt, rival);
  const domain = await post('/v1/domains', {name}, rival);
  await publish(user, domain, 'Both records, correct');
  await post(`/v1/domains/${domain.id}/verify`, {}, rival);
};

const domainScene = (name, words) => async user => {
  await user.back();
  await user.press(name);
  await user.see(words);
};

export const ageing = {
  movesClock: true,
  phone: {state: {renews: false}},
  scenes: {
    domains: async user => {
      await subscribe(user);
      await addAddress(user, 'orders', 'dewbox');
      await openDomains(user);
      await add(user, 'newsletters.a-rather-long-family-name.example');
      await user.back();
      await publish(user, await addVerified(user, 'club.example'), 'MX only');
      await addVerified(user, 'shop.example');
      await takeOnAnotherPhone(user, 'shop.example');
      await addVerified(user, 'studio.example');
      await user.press(/^club/);
      await user.press('domain.createAddress');
      await create(user, 'hello');
      await pass(user, 3, 3, 3);
      await openDomains(user);
      await user.see('domain.status.failed');
    },
    'domain-failed': async user => {
      await user.press(/^newsletters/);
      await user.see('domain.failedTitle');
    },
    'domain-broken': domainScene(/^club/, 'domain.suspendedBecause.dns'),
    'domain-moved': domainScene(/^shop/, 'domain.suspendedBecause.moved'),
    'home-domain-suspended': async user => {
      await user.back();
      await user.back();
      await user.tab('tab.Home');
      await user.see('address.readOnlyBecause.domain');
    },
    'home-lapsed': async user => {
      await user.tab(/^orders/);
      await pass(user, 23);
      await user.see('address.readOnlyBecause.lapsed');
    },
    'inbox-lapsed': async user => {
      await user.tab('tab.Inbox');
      await user.see('inbox.emptyBody');
    },
    'domain-lapsed': async user => {
      await openDomains(user);
      await user.press(/^studio/);
      await user.see('domain.suspendedBecause.premium');
    },
    'home-gone': async user => {
      await pass(user, 31);
      await user.see('error.address_unavailable');
    },
    'inbox-gone': user => user.tab('tab.Inbox'),
  },
};
