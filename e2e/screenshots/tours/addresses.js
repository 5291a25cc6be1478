import {LONGEST_NAME} from '../steps.js';

const TAKEN = {local_part: 'spring.trial', domain: 'mistmail.test'};

export const addresses = {
  scenes: {
    'change-address': user => user.ask('action.change'),
    'qr-code': async user => {
      await user.answer('action.cancel');
      await user.ask('address.showQr');
    },
    'custom-loading': async user => {
      await user.answer('action.close');
      await user.fail('**/v1/shared-domains');
      const release = await user.hold('**/v1/shared-domains');
      await user.press('custom.title');
      await user.seeLoading();
      return release;
    },
    'custom-failed': async (user, release) => {
      release();
      await user.see('status.loadFailed');
    },
    'custom-empty': async user => {
      await user.back();
      await user.mend();
      await user.press('custom.title');
      await user.find('radio', /mistmail/).waitFor();
    },
    'custom-invalid': async user => {
      await user.raiseKeyboard();
      await user.type('spring trial');
      await user.see('error.invalid_local_part_characters');
    },
    'custom-longest': user => user.type(LONGEST_NAME),
    custom: async user => {
      await user.lowerKeyboard();
      await user.type(`${TAKEN.local_part}@${TAKEN.domain}`);
    },
    'custom-taken': async user => {
      await user.api.post('/v1/addresses', TAKEN);
      await user.ask('custom.create');
      await user.answer('action.change');
      await user.see('error.address_taken');
    },
  },
};
