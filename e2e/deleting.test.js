import {test} from 'node:test';
import {becomes} from './steps/becomes.js';
import {longPress, openMail, seeMail, swipe} from './steps/mail.js';
import {badGateway, intercept} from './steps/network.js';
import {inboxCall} from './steps/storage.js';
import {skip, takeOverClock} from './steps/time.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail} = await setUpUsers();

const SHORT_SWIPE = 110;
const LONG_SWIPE = 280;
const PAST_UNDO_MS = 7000;

const openInbox = async t => {
  const user = await openApp(t);
  await takeOverClock(user);
  const to = await user.address();
  const call = await inboxCall(user, to);
  await sendMail({to, subject: 'Ticket', text: 'Your code is 482913'});
  await user.openTab('Inbox');
  return {
    user,
    receiveSurvey: async () => {
      await sendMail({to, subject: 'Survey'});
      await seeMail(user, ['Survey', 'Ticket']);
    },
    onServer: async () =>
      (await api(call)).data.messages.map(({subject}) => subject),
  };
};

const WAYS_TO_DELETE = {
  'a long swipe': user => swipe(user, 'Survey', LONG_SWIPE),
  'the button behind a short swipe': async user => {
    await swipe(user, 'Survey', SHORT_SWIPE);
    await user.press('Delete');
  },
  'a long press': async user => {
    await longPress(user, 'Survey');
    await user.answer('Northline Rail', 'Delete');
  },
  'the button in the message': async user => {
    await openMail(user, 'Survey');
    await user.press('Delete');
  },
};

test('a mail is deleted, unless Undo follows', async t => {
  const {user, receiveSurvey, onServer} = await openInbox(t);
  for (const [way, deleteSurvey] of Object.entries(WAYS_TO_DELETE)) {
    await t.test(`by ${way}`, async () => {
      await receiveSurvey();
      await deleteSurvey(user);
      await seeMail(user, ['Ticket']);
      await user.press('Undo');
      await skip(user, PAST_UNDO_MS);
      await seeMail(user, ['Survey', 'Ticket']);
      await becomes(onServer, ['Survey', 'Ticket']);

      await deleteSurvey(user);
      await seeMail(user, ['Ticket']);
      await skip(user, PAST_UNDO_MS);
      await becomes(onServer, ['Ticket']);
      await user.seeNo('Undo');
    });
  }
});

test('after two quick deletes, Undo brings back the second', async t => {
  const {user, receiveSurvey, onServer} = await openInbox(t);
  await receiveSurvey();
  await swipe(user, 'Survey', LONG_SWIPE);
  await seeMail(user, ['Ticket']);
  await swipe(user, 'Ticket', LONG_SWIPE);
  await seeMail(user, []);
  await user.press('Undo');
  await skip(user, PAST_UNDO_MS);
  await becomes(onServer, ['Ticket']);
  await seeMail(user, ['Ticket']);
});

test('a mail that the server would not delete comes back, with a message', async t => {
  const {user, receiveSurvey} = await openInbox(t);
  await receiveSurvey();
  await intercept(user, 'DELETE', '**/v1/messages/*', badGateway);
  await swipe(user, 'Survey', LONG_SWIPE);
  await seeMail(user, ['Ticket']);
  await skip(user, PAST_UNDO_MS);
  await user.see(/^The message could not be deleted/);
  await seeMail(user, ['Survey', 'Ticket']);
});
