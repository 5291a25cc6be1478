import {openDomains, submitDomain, verifyWith} from '../steps.js';

const hintAfter = (answer, hint) => async (user, domain) => {
  await verifyWith(user, domain, answer);
  await user.see(`domain.hint.${hint}`);
  await user.skipToast();
  await user.scrollTo('domain.record.foundInstead');
  return domain;
};

export const domains = {
  scenes: {
    'domains-upsell': openDomains,
    'domains-empty': async user => {
      await user.press('premium.get');
      await user.press('premium.buy.month');
      await user.see('domain.emptyTitle');
      await user.skipToast();
    },
    'add-domain': user => user.press('domain.add'),
    'add-domain-invalid': async user => {
      await user.raiseKeyboard();
      await user.type('studio');
      await user.press('domain.continue');
      await user.see('error.invalid_domain_single_label');
    },
    'domain-new': async user => {
      await user.lowerKeyboard();
      return submitDomain(user, 'mail.studio.example');
    },
    'domain-not-found': async (user, domain) => {
      await user.press('domain.verify');
      await user.see('domain.notFound');
      return domain;
    },
    'hint-zone': hintAfter('Zone appended to the MX target', 'zone_appended'),
    'hint-token': hintAfter('An old token', 'old_token'),
    'hint-priority': hintAfter('Another MX has priority', 'other_priority'),
    'hint-target': hintAfter('Mail goes elsewhere', 'wrong_target'),
    'domain-in-use': async (user, domain) => {
      await user.scrollTo('domain.inUseTitle');
      return domain;
    },
    'domain-verified': async (user, domain) => {
      await verifyWith(user, domain, 'Both records, correct');
      await user.scrollTo('domain.readyTitle');
      await user.skipToast();
    },
    'remove-domain': user => user.ask('domain.remove'),
    'domains-loading': async user => {
      await user.fail('**/v1/domains');
      const release = await user.hold('**/v1/domains');
      await user.page.reload();
      await openDomains(user);
      await user.seeLoading();
      return release;
    },
    'domains-failed': async (user, release) => {
      release();
      await user.see('status.loadFailed');
    },
  },
};
