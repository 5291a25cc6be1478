import {
  killApp,
  leaveApp,
  loadApp,
  runBackgroundCheck,
  startApp,
} from '../../support/app';
import {slowReply} from '../../support/faults';
import {addPushChannel, phone} from '../../support/phone';
import {settle} from '../../support/time';
import {control, shown, shownAddress, tap} from '../../support/user';
import {wire} from '../../support/wire';
import {
  goOffline,
  goOnline,
  mailTo,
  passDays,
  startFree,
  startPremium,
} from '../../support/world';

const REGISTER = 'PATCH /v1/device';

const sentTokens = () =>
  wire.calls(REGISTER).map(({request}) => JSON.parse(request.body).push_token);

beforeEach(() => {
  phone.allowsNotices = true;
  addPushChannel('first');
});

test('the token is registered, renewed, and cleared with the toggle', async () => {
  await startApp();
  await settle(() => phone.events.emit('token', 'renewed'));
  await tap('More', 'Notifications');
  expect(sentTokens()).toEqual(['first', 'renewed', null]);
});

test('the server ends with the last of several quick toggles', async () => {
  await startApp();
  const off = slowReply();
  wire.spoilOnce(REGISTER, off);
  await tap('More', 'Notifications', 'Notifications', 'Notifications');
  await settle(off.release);
  expect(control('Notifications')).not.toBeChecked();
  expect(sentTokens().at(-1)).toBeNull();
});

test('a toggle made offline reaches the server afterwards', async () => {
  await startApp();
  await goOffline();
  await tap('More', 'Notifications');
  expect(await wire.callsDuring(goOnline, REGISTER)).toHaveLength(1);
  expect(sentTokens().at(-1)).toBeNull();
});

test('a phone that starts afresh registers again', async () => {
  await startApp();
  await passDays(31);
  await tap('Get a new address');
  expect(sentTokens()).toEqual(['first', 'first']);
});

test('with a token, the background check is silent', async () => {
  const address = await startFree();
  await loadApp();
  await mailTo(address);
  expect(await wire.callsDuring(runBackgroundCheck)).toEqual([]);
  expect(phone.tray).toEqual([]);
});

test('a channel that gives no token leaves notices to the background check', async () => {
  phone.services.pushChannel.register.mockRejectedValue(new Error('No push'));
  const address = await startFree();
  await leaveApp();
  await mailTo(address);
  await runBackgroundCheck();
  expect(phone.tray).toHaveLength(1);
});

test('a tap that starts the app opens the newest match, on its address', async () => {
  const [other, active] = await startPremium(2);
  await killApp();
  await mailTo(active, {subject: 'Code', body: 'The older one'});
  await mailTo(other, {subject: 'Code', body: 'The newer one'});
  await mailTo(other, {subject: 'Unrelated'});
  phone.pushTaps.deliver({sender: 'Acme', subject: 'Code'});
  await startApp();
  expect(shown()).toContain('The newer one');
  await tap('Back', 'Home');
  expect(shownAddress()).toBe(other.email);
});

test('a tap with no match opens the Inbox', async () => {
  await startApp();
  await tap('More', 'FAQ');
  await settle(() => phone.pushTaps.deliver({sender: 'Acme', subject: 'Gone'}));
  expect(control('Inbox')).toBeSelected();
});
