import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {DomUtils, parseDocument} from 'htmlparser2';
import {bodyOf} from '../support/api.js';
import {composeMail} from '../support/compose.js';
import {testServer} from '../support/server.js';
import {corpusPath, NEEDS_CORPUS, readJsonLines} from './support/corpus.js';

/** Sends a mail over SMTP, and gives it as the API does. */
const roundTrip = async (server, raw) => {
  const address = await server.createAddress();
  const ending = raw.toString('latin1').endsWith('\r\n') ? '' : '\r\n';
  const {id} = await server.deliver(
    address,
    Buffer.concat([raw, Buffer.from(ending)]),
  );
  const mail = await address.open(id);
  const download = async ({id: file, filename, size_bytes: size}) => {
    const bytes = await bodyOf(
      address.get(`/v1/messages/${id}/attachments/${file}`),
    );
    return {filename, size, sha256: hash('sha256', bytes)};
  };
  return {...mail, files: await Promise.all(mail.attachments.map(download))};
};

const wordsOf = ({html, text}) =>
  (html ? DomUtils.textContent(parseDocument(html)) : (text ?? '')).replace(
    /\s+/g,
    ' ',
  );

const assertHas = (actual, expected) =>
  assert.deepEqual(actual, {...actual, ...expected});

test('public MIME samples read as expected', NEEDS_CORPUS, async t => {
  const server = await testServer({}, t);
  const samples = JSON.parse(readFileSync(corpusPath('mime/expected.json')));
  for (const {
    file,
    bodyContains = '',
    attachments = [],
    ...fields
  } of samples) {
    await t.test(file, async () => {
      const mail = await roundTrip(
        server,
        readFileSync(corpusPath('mime', file)),
      );
      assertHas(mail, fields);
      assert.ok(wordsOf(mail).includes(bodyContains), wordsOf(mail));
      for (const expected of attachments) {
        assertHas(
          mail.files.find(({filename}) => filename === expected.filename),
          expected,
        );
      }
    });
  }
});

test('labelled mail gives its code and link', NEEDS_CORPUS, async t => {
  const server = await testServer({}, t);
  for (const {id, code, link, subject, text, html} of readJsonLines(
    corpusPath('codes.jsonl'),
  )) {
    await t.test(id, async () => {
      assertHas(
        await roundTrip(server, await composeMail({subject, text, html})),
        {code, link},
      );
    });
  }
});
