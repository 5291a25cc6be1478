import {
  leaveApp,
  loadApp,
  mountApp,
  returnToApp,
  runBackgroundCheck,
  startApp,
} from '../../support/app';
import {hang, lostReply} from '../../support/faults';
import {phone, storedEmails} from '../../support/phone';
import {spoilStorage} from '../../support/storage';
import {expectRows, shown, shownAddress, tap} from '../../support/user';
import {CHANGE, WAIT, wire} from '../../support/wire';
import {mailTo, startFree, startPremium} from '../../support/world';

const noticed = () => phone.tray.map(({title, body}) => `${title}: ${body}`);

beforeEach(() => {
  phone.allowsNotices = true;
});

test.each([
  ['in the background', leaveApp],
  ['headless', () => loadApp()],
])('%s, each new mail on any address gives one notice', async (_, goAway) => {
  const [first, second] = await startPremium(2);
  await mailTo(second, {subject: 'Seen'});
  await goAway();
  await mailTo(first, {subject: 'One'});
  await mailTo(second, {subject: 'Two'});
  await runBackgroundCheck();
  await goAway();
  await runBackgroundCheck();
  expect(noticed()).toEqual(['Acme: One', 'Acme: Two']);
});

test('in the foreground, the check shows mail and raises no notice', async () => {
  wire.spoil(WAIT, hang);
  await mailTo(await startFree());
  await runBackgroundCheck();
  expectRows('Hello');
  expect(noticed()).toEqual([]);
});

test('an app that iOS starts for the check signs up for it again', async () => {
  await startFree();
  phone.services.backgroundCheck.start.mockClear();
  expect(await wire.callsDuring(() => startApp('background'))).toEqual([]);
  expect(phone.services.backgroundCheck.start).toHaveBeenCalled();
});

test('opening the app after a headless run shows the mail and clears the tray', async () => {
  const address = await startFree();
  await loadApp();
  await mailTo(address);
  await runBackgroundCheck();
  await returnToApp();
  await mountApp();
  expectRows('Hello');
  expect(noticed()).toEqual([]);
});

test('a start on a locked phone leaves no error for the user to find', async () => {
  const {email} = await startFree();
  const unlock = spoilStorage(phone.services.secrets.read);
  await startApp('background');
  await runBackgroundCheck();
  expect(shown()).not.toContain('could not');
  unlock();
  await returnToApp();
  expect(shownAddress()).toBe(email);
});

test('the check leaves an unfinished change, and all secrets, to the foreground', async () => {
  const {email} = await startFree();
  wire.spoilOnce(CHANGE, lostReply(hang));
  await tap('Change', 'Change');
  await loadApp();
  const before = new Map(phone.keychain);
  await runBackgroundCheck();
  expect(phone.keychain).toEqual(before);

  await startApp();
  expect(shownAddress()).not.toBe(email);
  expect(storedEmails()).toEqual([shownAddress()]);
});
