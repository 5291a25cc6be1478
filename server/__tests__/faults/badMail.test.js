import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bodyOf} from '../support/api.js';
import {whileLocked} from '../support/locks.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const server = await testServer();

const buffered = () => server.metric('smtp_buffered_bytes');

test('one mail that the database refuses fails no other in its batch', async () => {
  // A sequence survives a rollback, so it counts the tries.
  await server.sql(`
    create sequence tries;
    alter table messages add check (
      case when subject = 'Bad' then nextval('tries') < 0 else true end
    )`);
  const address = await server.createAddress();
  const subjects = Array.from({length: 12}, (_, index) => `Good ${index}`).with(
    7,
    'Bad',
  );

  // Mail gathers into one batch while the commits before it are held up.
  const replies = [];
  await whileLocked(server.settings.DATABASE_URL, 'lock messages', async () => {
    for (const subject of subjects) {
      const before = await buffered();
      replies.push(server.send(address.email, plainMail({subject})));
      await until(async () => (await buffered()) > before);
    }
  });

  assert.deepEqual(
    (await Promise.all(replies)).map(({code}) => code),
    subjects.map(subject => (subject === 'Bad' ? 451 : 250)),
  );
  const [{last_value: tries}] = await server.sql(
    'select last_value from tries',
  );
  assert.ok(tries > 1, 'The bad mail shared no batch');

  const {revision, messages} = await bodyOf(address.get('/v1/messages'));
  assert.equal(revision, subjects.length - 1);
  assert.deepEqual(
    messages.map(({subject}) => subject).sort(),
    subjects.filter(subject => subject !== 'Bad').sort(),
  );
  for (const {id, subject} of messages) {
    const source = await bodyOf(address.get(`/v1/messages/${id}/source`));
    assert.equal(String(source), plainMail({subject}));
  }
});
