import {leaveApp, startApp} from '../../support/app';
import {page, slowReply} from '../../support/faults';
import {pass, settle} from '../../support/time';
import {control, field, shown, tap, type} from '../../support/user';
import {wire} from '../../support/wire';
import {version} from '../../../package.json';

const SEND = 'POST /v1/feedback';
const BOX = 'Your message';
const DRAFT = 'The codes are easy to copy.';

const openForm = async () => {
  await startApp();
  await tap('More', 'Send feedback');
};

const lastSent = () => JSON.parse(wire.calls(SEND).at(-1).request.body);

beforeEach(async () => {
  await openForm();
  await type(BOX, DRAFT);
});

test('10 to 2000 characters can be sent, and a counter tells how many', async () => {
  for (const length of [9, 10, 2000, 2001]) {
    await type(BOX, ` ${'x'.repeat(length)}\n`);
    expect(shown()).toContain(`${length} / 2000`);
    const {disabled} = control('Send').props.accessibilityState;
    expect(disabled).toBe(length < 10 || length > 2000);
  }
});

test('sent feedback is thanked for and leaves no draft; the version is optional', async () => {
  await tap('Send');
  expect(lastSent()).toEqual({body: DRAFT, app_version: version});
  expect(shown()).toContain('Your feedback was sent');
  await tap('Send feedback');
  expect(field(BOX)).toHaveDisplayValue('');

  await type(BOX, DRAFT);
  await tap('Attach app version', 'Send');
  expect(lastSent()).toEqual({body: DRAFT});
});

test('a failure is shown, and the draft can be sent later', async () => {
  wire.spoilOnce(SEND, page(502));
  await tap('Send');
  expect(shown()).toContain('server is having trouble');
  await tap('Back', 'Send feedback', 'Send');
  expect(lastSent().body).toBe(DRAFT);
  expect(shown()).toContain('Your feedback was sent');
});

test.each([
  ['left', leaveApp],
  ['ended with no warning', () => pass(2)],
])('the draft outlasts an app that is %s', async (_, before) => {
  await before();
  await openForm();
  expect(field(BOX)).toHaveDisplayValue(DRAFT);
});

test('what is typed while feedback is on its way is kept', async () => {
  const reply = slowReply();
  wire.spoilOnce(SEND, reply);
  await tap('Send');
  await type(BOX, 'And one more thing');
  await settle(reply.release);
  await tap('Send feedback');
  expect(field(BOX)).toHaveDisplayValue('And one more thing');
});
