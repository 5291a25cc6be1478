import de from '../../../src/locales/de.json';
import en from '../../../src/locales/en.json';
import es from '../../../src/locales/es.json';
import fr from '../../../src/locales/fr.json';
import {
  leaveApp,
  loadApp,
  returnToApp,
  runBackgroundCheck,
  startApp,
} from '../../support/app';
import {phone} from '../../support/phone';
import {shown, tap} from '../../support/user';
import {mailTo, startFree} from '../../support/world';

test.each([
  [['de-AT'], de],
  [['ja-JP'], en],
  [['ja-JP', 'es-419'], es],
])('a phone set to %j gets the nearest language', async (tags, words) => {
  phone.languages = tags;
  await startApp();
  expect(shown()).toContain(words.home.latest);
});

test('System follows a language that changed while the app was away', async () => {
  await startApp();
  await leaveApp();
  phone.languages = ['fr-CA'];
  await returnToApp();
  expect(shown()).toContain(fr.home.latest);
});

test('a chosen language applies at once, and to headless notices', async () => {
  phone.allowsNotices = true;
  const address = await startFree();
  await tap('More', 'Language', 'Deutsch');
  expect(shown()).toContain(de.language.systemNote);

  await loadApp();
  await mailTo(address, {subject: ''});
  await runBackgroundCheck();
  expect(phone.tray).toMatchObject([
    {body: de.message.noSubject, channelName: de.notices.channel},
  ]);
});
