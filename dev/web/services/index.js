import AdSlot from '../../standIns/AdSlot.js';
import {createBilling} from '../../standIns/billing.js';
import {phone} from '../phone/state.js';
import {backgroundCheck} from './backgroundCheck.js';
import {files} from './files.js';
import MailView from './MailView.js';
import {network} from './network.js';
import {notices} from './notices.js';
import {pushChannel} from './pushChannel.js';
import {secrets} from './secrets.js';
import Skeleton from './Skeleton.js';

// The preview relays the API, which is how it can cut the connection.
const serverUrl = window.location.origin;

export const services = {
  serverUrl,
  secrets,
  clipboard: {copy: text => navigator.clipboard.writeText(text)},
  files,
  network,
  languages: () => [...navigator.languages],
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  notices,
  backgroundCheck,
  MailView,
  Skeleton,
  billing: createBilling({serverUrl}),
  pushChannel: phone.hasPush.get() ? pushChannel : undefined,
  AdSlot,
};
