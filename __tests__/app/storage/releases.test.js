import {screen} from '@testing-library/react-native/pure';
import {loadApp, runBackgroundCheck, startApp} from '../../support/app';
import {hang} from '../../support/faults';
import {phone} from '../../support/phone';
import {
  control,
  expectRows,
  field,
  shown,
  shownAddress,
  tap,
} from '../../support/user';
import {ANY, CREATE, POLL, wire} from '../../support/wire';
// What phones hold. Never edit it: a release with another format adds a file.
import {plain, secure} from './release-1.0.json';

const fill = (items, values) =>
  Object.entries(values).forEach(([key, value]) =>
    items.set(key, JSON.stringify(value)),
  );

const bearer = ({address_id, secret}) => `Bearer ${address_id}.${secret}`;

beforeEach(() => {
  fill(phone.keychain, secure);
  fill(phone.disk, plain);
  phone.languages = ['de-DE'];
  phone.allowsNotices = true;
  wire.spoil(ANY, hang);
});

test('addresses, secrets and mail stored by 1.0 open whole', async () => {
  await startApp();
  expect(shownAddress()).toBe('shop@dewbox.test');
  const chips = screen.getAllByRole('tab', {name: /@/});
  expect(chips[0]).toHaveAccessibleName('mia@dewpost.test, 2 unread');
  expect(chips[1]).toHaveAccessibleName('shop@dewbox.test, 1 unread');
  expectRows('Your code is 482913.');
  expect(control(/^Unread, Acme, Sign in, With attachment/)).toBeOnTheScreen();
  expect(control('Copy code 482913')).toBeOnTheScreen();
  expect(wire.calls(POLL)[0].request.headers.Authorization).toBe(
    bearer(secure['address.0']),
  );
  await tap('Custom address');
  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

test('a call that 1.0 left unfinished is finished', async () => {
  await startApp();
  const [{request}] = wire.calls(CREATE);
  expect(JSON.parse(request.body)).toEqual(secure.claim.choice);
  expect(request.headers).toMatchObject({
    Authorization: bearer(secure.claim.credential),
    'Idempotency-Key': secure.claim.key,
  });
});

test('settings, Premium and the draft stored by 1.0 open whole', async () => {
  await startApp();
  await tap('Copy', 'More');
  expect(phone.services.notices.request).not.toHaveBeenCalled();
  expect(shown()).toContain('Theme\nGrape\nLanguage\nEnglish');
  expect(control('Remote images')).not.toBeChecked();
  await tap('Dewpost Premium');
  expect(shown()).toMatch(/Monthly\nRenews on\nFebruary 1\d, 2027/);
  await tap('Back', 'Send feedback');
  expect(field('Your message')).toHaveDisplayValue('Half a thought');
});

test('a push token stored by 1.0 keeps the background check silent', async () => {
  await loadApp();
  expect(await wire.callsDuring(runBackgroundCheck)).toEqual([]);
});
