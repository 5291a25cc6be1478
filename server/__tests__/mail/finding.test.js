import assert from 'node:assert/strict';
import {test} from 'node:test';
import {composeMail} from '../support/compose.js';
import {read} from './support/build.js';
import {readJsonLines} from './support/corpus.js';

// The cases are model-written and model-labelled; none is real mail.
const CASES = readJsonLines(new URL('support/cases.jsonl', import.meta.url));

for (const language of new Set(CASES.map(({lang}) => lang))) {
  test(`codes and links in language ${language}`, async () => {
    for (const {code, link, subject, text, html} of CASES.filter(
      ({lang}) => lang === language,
    )) {
      const mail = await read(await composeMail({subject, text, html}));
      assert.deepEqual(
        [mail.subject, mail.code, mail.link],
        [subject, code, link],
      );
    }
  });
}
