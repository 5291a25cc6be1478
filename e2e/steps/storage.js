import {secretKey} from '../../dev/web/services/secrets.js';
import {becomes} from './becomes.js';

export const phoneStorage = ({page}) =>
  page.evaluate(() => ({...localStorage}));

export const storedText = async user =>
  JSON.stringify(await phoneStorage(user));

/** The call with which this phone reads an inbox, to be made again later. */
export const inboxCall = async (user, email) => {
  const {address_id, secret} = Object.entries(await phoneStorage(user))
    .filter(([key]) => key.startsWith(secretKey('address.')))
    .map(([, text]) => JSON.parse(text))
    .find(address => address.email === email);
  return {
    url: '/v1/messages',
    headers: {Authorization: `Bearer ${address_id}.${secret}`},
  };
};

/** Waits until the app has stored whether the server holds its push token. */
export const waitForPushToken = (user, {isRegistered}) =>
  becomes(async () => {
    const json = (await phoneStorage(user))['dewpost.notices'] ?? '{}';
    return Boolean(JSON.parse(json).registeredToken);
  }, isRegistered);
