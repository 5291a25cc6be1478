import {randomInt, randomUUID} from 'node:crypto';
import {
  SERIF,
  button,
  footnote,
  heading,
  page,
  paragraph,
  preheader,
  wordmark,
} from './layout.js';

const ORANGE = '#c8410b';

export const CODE_MINUTES = 10;

export const randomCode = () => String(randomInt(100_000, 1_000_000));

export const codeMail = (code = randomCode()) => {
  const link = `https://lumen.example/sign-in?token=${randomUUID()}`;
  const request = `Enter this code within ${CODE_MINUTES} minutes to finish signing in.`;
  return {
    from: 'Lumen Music <hello@lumen.example>',
    subject: 'Your sign-in code',
    text: `${request}\n\n${code}\n\nOr sign in here: ${link}\n`,
    html: page(
      preheader(request),
      wordmark('Lumen', ORANGE, SERIF),
      heading('Your music is waiting'),
      paragraph(request),
      `<p style="margin:0 0 20px;padding:16px;border-radius:10px;background:#fff2e8;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`,
      button('Sign in', link, ORANGE),
      footnote(
        'Not you? Nobody can sign in without this mail, so just ignore it.',
      ),
    ),
  };
};
