const IDLE_DAYS = 30;
const PAID_DAYS = 7;
const KEPT_MAILS = 50;
const PREMIUM_ADDRESSES = 5;

/** The product's rules at their plainest, in whole days and with no database. */
export const createModel = () => {
  let today = 0;
  // Oldest first, as `{client, device, usedOn, subjects}`.
  let addresses = [];

  const isPremium = device => device.paidUntil > today;
  const on = device => addresses.filter(address => address.device === device);
  const fresh = (client, device) => ({
    client,
    device,
    usedOn: today,
    subjects: [],
  });

  return {
    addresses: () => addresses,
    devices: () => [...new Set(addresses.map(({device}) => device))],
    holderOf: email => addresses.find(({client}) => client.email === email),
    on,
    isPremium,
    isFull: device => on(device).length === PREMIUM_ADDRESSES,
    works: address =>
      isPremium(address.device) || on(address.device)[0] === address,

    add: (client, device = {paidUntil: -Infinity, receipts: 0}) =>
      addresses.push(fresh(client, device)),
    replace: (old, client) => {
      addresses = addresses.with(
        addresses.indexOf(old),
        fresh(client, old.device),
      );
    },
    remove: gone => {
      addresses = addresses.filter(address => address !== gone);
    },
    use: address => {
      address.usedOn = today;
    },
    receive: (address, subject) => {
      address.subjects = [subject, ...address.subjects].slice(0, KEPT_MAILS);
    },
    subscribe: device => {
      device.paidUntil = today + PAID_DAYS;
      device.receipts += 1;
    },
    advance: days => {
      today += days;
      addresses = addresses.filter(
        ({usedOn, device}) =>
          today - Math.max(usedOn, device.paidUntil) < IDLE_DAYS,
      );
    },
  };
};
