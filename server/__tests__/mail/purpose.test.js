import assert from 'node:assert/strict';
import {test} from 'node:test';
import {composeMail} from '../support/compose.js';
import {read} from './support/build.js';

const TRACKED = 'https://click.relay.example/c/8fK2mQ91xT';

const button = (label, url = TRACKED) =>
  `<p><a class="button" href="${url}">${label}</a></p>`;

// The cases are model-written and model-labelled.
const CASES = [
  ['confirm', 'Welcome', button('Verify your email')],
  ['confirm', 'Bienvenue', button('Activer mon compte')],
  ['confirm', 'Fast geschafft', button('Anmeldung abschließen')],
  ['confirm', 'One more step', button('Verify recovery email')],
  ['confirm', 'Our newsletter', button('Yes, send me the newsletter')],
  ['sign_in', 'Verify that it is you', button('Sign in')],
  ['sign_in', 'Tu enlace de acceso', button('Continuar')],
  ['sign_in', 'Your magic link', button('Log in without a password')],
  ['reset', 'Trouble signing in', button('Reset password')],
  ['reset', 'Your request', button('Confirm your new password')],
  ['reset', 'Votre demande', button('Modifier mon mot de passe')],
  ['reset', 'Dein Konto', `Hier kannst du dein Passwort ändern: ${TRACKED}`],
  [
    'reset',
    'Fernery',
    button('Continue', 'https://a.example/reset?token=8fK2'),
  ],
  [null, 'Fernery', button('Continue', 'https://a.example/auth?token=8fK2')],
];

for (const [purpose, subject, html] of CASES) {
  test(`the link in "${subject}" has the purpose ${purpose}`, async () => {
    const mail = await read(await composeMail({subject, html}));
    assert.ok(mail.link);
    assert.equal(mail.link_purpose, purpose);
  });
}

test('mail without a link has no purpose', async () => {
  const mail = await read(
    await composeMail({subject: 'Reset your password', text: 'Code: 482913'}),
  );
  assert.deepEqual([mail.link, mail.link_purpose], [null, null]);
});
