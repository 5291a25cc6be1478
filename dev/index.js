import {launch} from '../src/Launch.js';
import {nativeServices} from '../src/native/index.js';
import {createPush} from './phone/push.js';
import {findServerUrl} from './phone/serverUrl.js';
import AdSlot from './standIns/AdSlot.js';
import {createBilling} from './standIns/billing.js';

const serverUrl = findServerUrl();

launch({
  ...nativeServices,
  ...createPush({serverUrl, notices: nativeServices.notices}),
  billing: createBilling({serverUrl}),
  AdSlot,
  serverUrl,
});
