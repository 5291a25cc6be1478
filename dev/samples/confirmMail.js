import {randomUUID} from 'node:crypto';
import {
  button,
  facts,
  footnote,
  heading,
  page,
  paragraph,
  preheader,
  wordmark,
} from './layout.js';

const BLUE = '#0b5cad';

export const confirmMail = () => {
  const link = `https://harbor.example/confirm?token=${randomUUID()}`;
  const lead = 'One more step and you are online.';
  return {
    from: 'Harbor Wi-Fi <welcome@harbor.example>',
    subject: 'Confirm your email',
    text: `${lead}\n\nConfirm your email: ${link}\n`,
    html: page(
      preheader(`${lead} Confirm this address for free Wi-Fi.`),
      wordmark('harbor <span style="font-weight:400">wi-fi</span>', BLUE),
      heading('Welcome to the waterfront'),
      paragraph(lead),
      button('Confirm email', link, BLUE),
      facts({
        Network: 'Harbor Guest',
        Place: 'Ferry terminal',
        'Free time': 'Two hours a day',
      }),
      footnote(
        'Someone typed this address into our login page. The link works once.',
      ),
    ),
  };
};
