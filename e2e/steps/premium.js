export const AD = 'Banner slot';

export const openPremium = async user => {
  await user.openTab('More');
  await user.press(/^Dewpost Premium/);
};

/** Buys a week on the Premium screen, which then closes. */
export const buyWeek = async user => {
  await user.choose(/^7 days/);
  await user.press('Buy for $1.99 a week');
  await user.find('heading', 'Dewpost Premium').waitFor({state: 'detached'});
};

/** From Home, and back to it. */
export const subscribe = async user => {
  await user.press('Add address');
  await buyWeek(user);
};
