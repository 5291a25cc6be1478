import {until} from '../../server/__tests__/support/until.js';
import {becomes} from './becomes.js';

export const seeAddress = async (user, email) => {
  await user.see('Your address');
  await becomes(user.address, email);
};

/** Does `action`, and gives the address that Home then shows in place of its own. */
export const nextAddress = async (user, action) => {
  const old = await user.address();
  await action();
  await until(async () => (await user.address()) !== old);
  return user.address();
};

export const confirmChange = user => user.answer('Change address?', 'Change');

export const changeAddress = user =>
  nextAddress(user, async () => {
    await user.press('Change');
    await confirmChange(user);
  });

export const addRandomAddress = user =>
  nextAddress(user, async () => {
    await user.press('Add address');
    await user.answer('Add address', 'Random address');
  });

const submitCustomAddress = async (user, email) => {
  const [name, domain] = email.split('@');
  await user.type('Name', name);
  await user.choose(`@${domain}`);
  await user.press('Create');
};

export const tryChangeTo = async (user, email) => {
  await user.press('Custom address');
  await submitCustomAddress(user, email);
  await confirmChange(user);
};

export const changeTo = async (user, email) => {
  await tryChangeTo(user, email);
  await seeAddress(user, email);
};

export const addCustomAddress = async (user, email) => {
  await user.press('Add address');
  await user.answer('Add address', 'Custom address');
  await submitCustomAddress(user, email);
  await seeAddress(user, email);
};

export const removeAddress = user =>
  nextAddress(user, async () => {
    await user.press('Remove address');
    await user.answer('Remove address?', 'Remove');
  });

export const chips = user =>
  user.find('tablist', 'Your addresses').getByRole('tab');

/** Each label is as a screen reader says it: address, state and unread count. */
export const seeChips = (user, labels) =>
  becomes(
    () => chips(user).evaluateAll(all => all.map(chip => chip.ariaLabel)),
    labels,
  );
