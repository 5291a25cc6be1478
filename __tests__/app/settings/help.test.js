import {startApp} from '../../support/app';
import {control, shown, tap} from '../../support/user';

test('a FAQ entry unfolds, with the real limit in its answer', async () => {
  const question = 'Where did my older mail go?';
  await startApp();
  await tap('More', 'FAQ');
  expect(control(question)).toBeCollapsed();
  await tap(question);
  expect(control(question)).toBeExpanded();
  expect(shown()).toContain('keeps its newest 50 messages');
});

test('privacy and terms are reached from More and from Premium', async () => {
  await startApp();
  await tap('More', 'Privacy and terms');
  expect(shown()).toContain('On our server');
  await tap('Back', 'Dewpost Premium', 'Terms');
  expect(shown()).toContain('Fair use');
});
