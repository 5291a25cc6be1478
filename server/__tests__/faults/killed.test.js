import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_MESSAGES} from '@dewpost/rules';
import {bodyOf} from '../support/api.js';
import {createTestDatabase} from '../support/database.js';
import {startProduction} from '../support/process.js';
import {plainMail} from '../support/smtp.js';

const {url: DATABASE_URL, drop} = await createTestDatabase();
after(drop);

// Mail that is summarised inline, on an ordinary thread, and on one for large mail.
const LINES = [1, 1, 1, 1, 1, 1000, 1000, 30_000];
// How many mails each process accepts, once every sender has got one through.
const KILL_POINTS = [1, 12, 30];

const mailNamed = subject =>
  plainMail({subject, body: `${subject}\r\n`.repeat(parseInt(subject, 10))});

test('every mail answered 250 is whole after SIGKILL under load, time after time', async t => {
  const inboxes = [];
  const accepted = [];
  let serial = 0;

  for (const killPoint of KILL_POINTS) {
    const server = await startProduction(t, {DATABASE_URL});
    const unheard = new Set(LINES.keys());
    let countdown = killPoint;

    // A sender moves on before its inbox would be trimmed.
    const fillInbox = async (lines, sender) => {
      const inbox = await server.createAddress();
      inboxes.push(inbox);
      for (let sent = 0; sent < MAX_MESSAGES; sent += 1) {
        const subject = `${lines} lines, number ${(serial += 1)}`;
        const {code} = await server.send(inbox.email, mailNamed(subject));
        assert.equal(code, 250);
        accepted.push(`${inbox.email} ${subject}`);
        unheard.delete(sender);
        if (unheard.size === 0 && (countdown -= 1) === 0) {
          server.child.kill('SIGKILL');
        }
      }
      await fillInbox(lines, sender);
    };
    await Promise.all(
      LINES.map((lines, sender) =>
        fillInbox(lines, sender).catch(error =>
          assert.ok(server.child.killed, error),
        ),
      ),
    );
    assert.equal(await server.exitCode, null);
  }

  const server = await startProduction(t, {DATABASE_URL});
  const stored = await server.sql(
    `select a.local_part || '@' || a.domain as email, m.subject, s.raw
     from messages m join addresses a on a.id = m.address_id
     left join message_sources s on s.message_id = m.id`,
  );
  const whole = new Set(
    stored
      .filter(({subject, raw}) => String(raw) === mailNamed(subject))
      .map(({email, subject}) => `${email} ${subject}`),
  );
  assert.equal(whole.size, stored.length, 'A mail is partial or doubled');
  assert.deepEqual(
    accepted.filter(mail => !whole.has(mail)),
    [],
  );

  const inbox = server.as(
    inboxes.find(({email}) => accepted.at(-1).startsWith(email)),
  );
  const [{id, subject}] = await inbox.messages();
  const source = await bodyOf(inbox.get(`/v1/messages/${id}/source`));
  assert.equal(String(source), mailNamed(subject));
});
