import {render} from '../mail/render.js';
import {summarise} from '../mail/summarise.js';

const createSampleMail = greeting =>
  Buffer.from(`Subject: ${greeting} Confirm your account
Content-Type: text/html; charset=utf-8

<p>${greeting} Your code is 123456.</p>
<a href="https://example.com/confirm?token=0123456789abcdef">${greeting} Confirm</a>`);

/**
 * Compiles the finders' regular expressions, which would otherwise delay a thread's first
 * mails. V8 compiles each one separately for one-byte and for two-byte strings.
 */
export const warmUpParsers = async () => {
  for (const raw of ['Hello!', 'Hello €!'].map(createSampleMail)) {
    await summarise(raw);
    await render(raw);
  }
};
