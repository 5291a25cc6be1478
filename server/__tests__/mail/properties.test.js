import assert from 'node:assert/strict';
import {test} from 'node:test';
import {linkKind} from '@dewpost/rules';
import fc from 'fast-check';
import {DomUtils, parseDocument} from 'htmlparser2';
import {safeFilename} from '../../src/mail/filename.js';
import {findCode} from '../../src/mail/finders/code.js';
import {MAX_HTML_DEPTH} from '../../src/mail/limits.js';
import {
  html,
  image,
  multipart,
  plain,
  read,
  sanitised,
} from './support/build.js';
import {HOSTILE} from './support/hostile.js';

const holds = (name, ...property) =>
  test(name, () =>
    fc.assert(fc.asyncProperty(...property), {seed: 5, numRuns: 400}),
  );

const strung = (pieces, maxLength) =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...pieces),
      fc.string({unit: 'binary', maxLength: 3}),
    ),
    maxLength,
    size: 'max',
  });

const digits = fc.stringMatching(/^\d{4,8}$/);
const SCRAPS =
  '< > " <!-- --> <style> </style> <svg> <math> <table> <title>'.split(' ');

holds(
  'no mix of hostile markup leaves anything active',
  strung([...HOSTILE, ...SCRAPS], 12),
  fc.constantFrom('', '<div>'.repeat(MAX_HTML_DEPTH + 1)),
  async (body, nesting) => {
    const page = parseDocument(await sanitised(nesting + body));
    for (const {name, attribs} of DomUtils.findAll(() => true, page)) {
      assert.doesNotMatch(
        name,
        /^(script|i?frame|form|object|embed|base|link|meta|svg|math)$/,
      );
      assert.doesNotMatch(
        Object.keys(attribs).join(),
        /\b(on\w+|target|ping|srcdoc)\b/,
      );
      const {href = '#'} = attribs;
      assert.ok(href.startsWith('#') || linkKind(href) !== 'blocked');
    }
  },
);

holds(
  'any file name becomes a safe one',
  strung([...'/\\. :\0\n\u202e\u2066\u200d\ud800', '..', '.pdf'], 200),
  async given => {
    const name = safeFilename(given);
    assert.doesNotMatch(
      name,
      /[/\\:\p{Cc}\p{Cs}\p{Bidi_Control}]|^[. ]|[. ]$/u,
    );
    assert.ok(Buffer.byteLength(name) <= 240);
  },
);

holds(
  'a long file name keeps its ending',
  strung(['ä', '🌱', 'name'], 300),
  async stem => {
    const name = safeFilename(`${stem}x.pdf`);
    assert.ok(name.endsWith('.pdf') && Buffer.byteLength(name) <= 240);
  },
);

holds(
  'a labelled code is found, however it is spaced',
  digits,
  digits,
  fc.constantFrom(
    'Your code is',
    'IHR CODE LAUTET:',
    'Votre code\u00a0:',
    'Tu código es',
    '验证码：',
  ),
  fc.constantFrom(' ', '   ', '\t', '\r\n', '\n\n'),
  fc.constantFrom('', ' ', '\u00a0', '\u200b'),
  async (code, order, label, gap, spacing) => {
    const text = `Order ${order}\n\n${label}${gap}${[...code].join(spacing)}\n\n© 2027`;
    assert.equal(findCode('Hello', text), code);
  },
);

holds(
  'a number with another meaning is never the code',
  digits,
  fc.constantFrom(
    'order N',
    '$N',
    'N EUR',
    '#N',
    'kitN@a.example',
    'N@a.example',
    'https://a.example/?code=N',
    'call +1 N',
    'promo code: N',
  ),
  async (number, phrase) => {
    const text = `Your verification code follows by text, ${phrase.replace('N', number)}`;
    assert.equal(findCode('Sign in', text), null);
  },
);

const WHOLE = multipart(
  'mixed',
  multipart('alternative', plain('Hi'), html('<img src="cid:a">')),
  image('a'),
);

holds(
  'damaged mail is still read, and its summary agrees with it',
  fc.nat(WHOLE.length),
  fc.nat(60),
  strung(['\0', '\r\n', '--', '=?', ':', '"'], 6),
  async (at, lost, noise) => {
    const mail = await read(
      WHOLE.slice(0, at) + noise + WHOLE.slice(at + lost),
    );
    assert.equal(mail.hasAttachments, mail.attachments.length > 0);
    assert.doesNotMatch(JSON.stringify(mail), /\\u(0000|d[89a-f])/);
  },
);
