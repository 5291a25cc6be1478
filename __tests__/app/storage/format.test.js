import {leaveApp} from '../../support/app';
import {hang} from '../../support/faults';
import {addPushChannel, phone} from '../../support/phone';
import {tap, type} from '../../support/user';
import {CREATE, wire} from '../../support/wire';
import {addCustomAddress, mailTo, startPremium} from '../../support/world';
import {plain, secure} from './release-1.0.json';

const pathsIn = (value, path) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) =>
        pathsIn(inner, `${path}/${key.replace(/[\da-f-]{36}$|\d+$/, '*')}`),
      )
    : `${path}: ${typeof value}`;

const shapeOf = values => new Set(pathsIn(values, ''));

const parsed = items =>
  Object.fromEntries([...items].map(([key, text]) => [key, JSON.parse(text)]));

test('the app stores the same fields as the newest release file holds', async () => {
  addPushChannel('token');
  const [address] = await startPremium();
  await mailTo(address, {body: 'Your code is 482913.'});
  await tap('Copy', 'More', 'Remote images', 'Send feedback');
  await type('Your message', 'Half a thought');
  await tap('Back', 'Home');
  wire.spoil(CREATE, hang);
  await addCustomAddress('news@drizzle.test');
  await leaveApp();

  expect(shapeOf(parsed(phone.keychain))).toEqual(shapeOf(secure));
  expect(shapeOf(parsed(phone.disk))).toEqual(shapeOf(plain));
});
