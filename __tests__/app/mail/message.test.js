import {screen} from '@testing-library/react-native/pure';
import {composeMail} from '../../../server/__tests__/support/compose';
import {hang} from '../../support/faults';
import {phone} from '../../support/phone';
import {callServer, mailOnServer} from '../../support/server';
import {control, fire, shown, tap} from '../../support/user';
import {WAIT, wire} from '../../support/wire';
import {mailTo, startFree} from '../../support/world';

const mailPage = () => screen.getByLabelText('Message text').props.document;

let address;

beforeEach(async () => {
  address = await startFree();
});

test('an opened message shows its sender, text and code, and is read', async () => {
  await mailTo(address, {subject: 'Sign in', body: 'Your code is 482913.'});
  await tap(/^Unread, Acme, Sign in/);
  expect(shown()).toContain('hello@acme.example');
  expect(shown()).toContain('Your code is 482913.');
  await tap('Copy code 482913', 'Back');
  expect(phone.clipboard).toBe('482913');
  expect(control(/Sign in/)).toHaveAccessibleName(/^Acme, Sign in/);
  expect(await mailOnServer(address)).toMatchObject([{read: true}]);
});

test('HTML goes to the mail view, with remote images until they are off', async () => {
  await mailTo(address, await composeMail({html: '<h1>Big news</h1>'}));
  await tap(/Hello/);
  expect(mailPage()).toContain('<h1>Big news</h1>');
  expect(mailPage()).toMatch(/img-src[^;]*https:/);
  await tap('Back', 'More', 'Remote images', 'Home', /Hello/);
  expect(mailPage()).not.toMatch(/img-src[^;]*https?:/);
});

test('the plain-text part replaces a mail view that fails', async () => {
  await mailTo(
    address,
    await composeMail({html: '<p>Rich</p>', text: 'Plain words'}),
  );
  await tap(/Hello/);
  await fire(screen.getByLabelText('Message text'), 'failure');
  expect(shown()).toMatch(
    /could not show the formatted message.*\nPlain words/,
  );
});

test('a mail with no sender, subject or body has placeholders', async () => {
  await mailTo(address, Buffer.from('X-Empty: yes\r\n\r\n'));
  await tap(/Unknown sender, No subject/);
  expect(shown()).toMatch(
    /Unknown sender\nNo subject\n.*\nThis message has no text/,
  );
});

test('a message that was deleted meanwhile says so', async () => {
  await mailTo(address);
  wire.spoil(WAIT, hang);
  const [{id}] = await mailOnServer(address);
  await callServer(`DELETE /v1/messages/${id}`, {address});
  await tap(/Hello/);
  expect(shown()).toContain('This message is gone');
});

test('Details has the recipient with its tag, the headers and the plain text', async () => {
  const email = address.email.replace('@', '+shop@');
  const mail = {
    html: '<p>Rich</p>',
    text: 'Plain words',
    headers: {'X-Run': 'run-17'},
  };
  await mailTo({email}, await composeMail(mail));
  await tap(/Hello/, 'Details');
  expect(shown()).toContain(email);
  expect(shown()).toContain('run-17');
  await tap('Plain text');
  expect(shown()).toContain('Plain words');
});
