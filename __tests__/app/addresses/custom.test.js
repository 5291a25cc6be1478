import {screen} from '@testing-library/react-native/pure';
import {page} from '../../support/faults';
import {storedAddresses, storedEmails} from '../../support/phone';
import {callServer} from '../../support/server';
import {
  control,
  expectRows,
  field,
  shown,
  shownAddress,
  tap,
  type,
} from '../../support/user';
import {wire} from '../../support/wire';
import {
  freeName,
  goOffline,
  goOnline,
  mailTo,
  startFree,
} from '../../support/world';

const preview = () => screen.getByTestId('address-preview');

let address;

beforeEach(async () => {
  address = await startFree();
});

test('a name as people type it, on one of six domains, replaces the address', async () => {
  const name = freeName();
  await tap('Custom address');
  expect(screen.getAllByRole('radio')).toHaveLength(6);
  expect(field('Name').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
  });
  await type('Name', ` ${name.toUpperCase()} `);
  await tap('@drizzle.test');
  expect(preview()).toHaveTextContent(`${name}@drizzle.test`);

  await tap('Create');
  expect(shown()).toContain('Old address and its mail will be lost');
  await tap('Change');
  expect(shownAddress()).toBe(`${name}@drizzle.test`);
  expect(storedEmails()).toEqual([shownAddress()]);
});

test('a pasted address fills both fields', async () => {
  await tap('Custom address', '@dewbox.test');
  await type('Name', ' Mia@MistMail.test ');
  expect(field('Name')).toHaveDisplayValue('Mia');
  expect(control('@mistmail.test')).toBeChecked();
  expect(preview()).toHaveTextContent('mia@mistmail.test');
});

test('the one rule that a name breaks is named as it is typed', async () => {
  await tap('Custom address');
  expect(screen.queryByRole('alert')).toBeNull();
  for (const [name, rule] of [
    ['ab', /at least 3/],
    ['a'.repeat(31), /at most 30/],
    ['mia müller', /Use only a–z/],
    ['mia..m', /Two dots/],
    ['.mia', /start or end with a dot/],
    ['Webmaster', /reserved/],
    ['mia@elsewhere.example', /only the part before the @/],
  ]) {
    await type('Name', name);
    expect(screen.getByRole('alert')).toHaveTextContent(rule);
    expect(control('Create')).toBeDisabled();
  }
});

test('"Address taken" shows inline, and leaves the address and its mail', async () => {
  const body = {local_part: freeName(), domain: 'dewbox.test'};
  const taken = await callServer('POST /v1/addresses', {body});
  await mailTo(address, {subject: 'Kept'});
  await tap('Custom address');
  await type('Name', taken.email);
  await tap('Create', 'Change');
  expect(screen.getByRole('alert')).toHaveTextContent('Address taken');

  await tap('@drizzle.test');
  expect(control('Create')).toBeEnabled();
  await tap('Back');
  expect(storedAddresses()).toEqual([address]);
  expectRows('Kept');
});

test('Create waits for a connection, and the name stays', async () => {
  await tap('Custom address');
  await type('Name', 'mia');
  await goOffline();
  expect(control('Create')).toBeDisabled();
  await goOnline();
  expect(control('Create')).toBeEnabled();
  expect(field('Name')).toHaveDisplayValue('mia');
});

test('domains that did not load can be asked for again', async () => {
  wire.spoil('GET /v1/shared-domains', page(502));
  await tap('Custom address');
  expect(shown()).toContain('Could not load');
  wire.mend();
  await tap('Retry');
  expect(screen.getAllByRole('radio')).toHaveLength(6);
});
