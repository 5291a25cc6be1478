import {randomBytes} from 'node:crypto';
import {composeMail} from '../../../server/__tests__/support/compose';
import {never} from '../../support/faults';
import {phone} from '../../support/phone';
import {settle} from '../../support/time';
import {announced, control, shown, tap} from '../../support/user';
import {mailTo, startFree} from '../../support/world';

const INVOICE = {filename: 'invoice.pdf', content: randomBytes(2048)};
const SAVE = 'Save invoice.pdf';

const save = () => phone.services.files.save;
const lastSave = () => save().mock.lastCall[0];

const download = async ({url, headers}) =>
  Buffer.from(await (await fetch(url, {headers})).arrayBuffer());

const openWith = async (...attachments) => {
  const raw = await composeMail({text: 'Attached.', attachments});
  await mailTo(await startFree(), raw);
  await tap(/Hello, With attachment/);
  return raw;
};

test('Save hands the phone a download of the very bytes', async () => {
  await openWith(INVOICE);
  expect(shown()).toContain('invoice.pdf\n2 KB');
  await tap(SAVE);
  expect(lastSave()).toMatchObject({
    filename: 'invoice.pdf',
    contentType: 'application/pdf',
  });
  expect(await download(lastSave())).toEqual(INVOICE.content);
  expect(announced()).toContain('Saved');
});

test('a save under way shows its progress, and cannot be started twice', async () => {
  await openWith(INVOICE);
  save().mockImplementationOnce(never);
  await tap(SAVE);
  await settle(() => lastSave().onProgress(0.4));
  expect(shown()).toContain('40% of 2 KB');
  expect(control(SAVE)).toBeDisabled();
});

test.each([
  [undefined, 'The file could not be saved'],
  [404, 'This message is no longer in your inbox'],
])(
  'a save that fails with status %s says why, and offers Retry',
  async (status, why) => {
    await openWith(INVOICE);
    save().mockRejectedValueOnce(Object.assign(new Error('Failed'), {status}));
    await tap(SAVE);
    expect(shown()).toContain(why);
    await tap('Retry invoice.pdf');
    expect(announced().at(-1)).toBe('Saved');
  },
);

test('cancelling the share sheet is neither an error nor a success', async () => {
  await openWith(INVOICE);
  const before = shown();
  save().mockResolvedValueOnce(false);
  await tap(SAVE);
  expect(shown()).toBe(before);
});

test('several attachments are listed on a screen of their own', async () => {
  await openWith(INVOICE, {filename: 'notes.txt', content: 'Milk'});
  await tap('2 attachments', 'Save notes.txt');
  expect(String(await download(lastSave()))).toBe('Milk');
});

test('Details saves the mail as it arrived', async () => {
  const raw = await openWith(INVOICE);
  await tap('Details', 'Save as .eml');
  expect(lastSave().filename).toMatch(/\.eml$/);
  expect(String(await download(lastSave()))).toContain(String(raw));
});
