import {freshPhone, PLATFORMS, settle} from './mocks/phone';

const REQUEST = {
  url: 'https://api.dewpost.test/v1/messages/1/attachments/2',
  headers: {Authorization: 'Bearer id.secret'},
  filename: 'Invoice.pdf',
  contentType: 'application/pdf',
};
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

const load = os => {
  const phone = freshPhone(os);
  const {files} = require('../../src/native/Files');
  return {...phone, save: changes => files.save({...REQUEST, ...changes})};
};

afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('saving on %s', os => {
  test('downloads with the credential and offers the file', async () => {
    const {save, disk, sheet} = load(os);
    expect(await save()).toBe(true);
    expect(disk.serve.mock.calls[0][0]).toMatchObject({
      fromUrl: REQUEST.url,
      headers: REQUEST.headers,
      cacheable: false,
    });
    expect(sheet.offered).toEqual([
      {name: 'Invoice.pdf', type: 'application/pdf', body: 'content'},
    ]);
  });

  test.each([
    ['Order #12 (50%) paid?.pdf', 'Order #12 (50%) paid?.pdf'],
    ['Größe%20日本.pdf', 'Größe%20日本.pdf'],
    ['../../up.pdf', '.._.._up.pdf'],
  ])('offers %s as %s', async (filename, name) => {
    const {save, sheet} = load(os);
    await save({filename});
    expect(sheet.offered).toMatchObject([{name, body: 'content'}]);
  });

  test('two files of one name stay apart', async () => {
    const {save, disk, sheet} = load(os);
    disk.serve = async ({fromUrl}) => ({statusCode: 200, body: fromUrl});
    await Promise.all([save({url: 'first'}), save({url: 'second'})]);
    expect(sheet.offered.map(({body}) => body)).toEqual(['first', 'second']);
  });

  test('progress stays within 0 to 1, and ends at 1', async () => {
    const {save, disk} = load(os);
    disk.serve = async (_, emit) => {
      emit('progress', {bytesWritten: 10, contentLength: -1});
      emit('progress', {bytesWritten: 10, contentLength: 40});
      return {statusCode: 200};
    };
    const onProgress = jest.fn();
    await save({onProgress});
    expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  });

  test('cancelling the sheet is no error', async () => {
    const {save, sheet} = load(os);
    sheet.cancels = true;
    expect(await save()).toBe(false);
  });

  test('a download that ends off screen is offered on return', async () => {
    const {save, sheet, system} = load(os);
    const saving = save();
    for (const state of ['background', 'inactive']) {
      await system.moveAppTo(state);
      await settle();
    }
    expect(sheet.offered).toEqual([]);
    await system.moveAppTo('active');
    expect(await saving).toBe(true);
    expect(sheet.offered).toMatchObject([{body: 'content'}]);
  });

  test('a file that has waited hours for its sheet is not swept', async () => {
    const {save, disk, sheet, system} = load(os);
    sheet.native.open = () => new Promise(() => {});
    save();
    await system.moveAppTo('background');
    await settle();
    jest.useFakeTimers({now: Date.now() + TWO_HOURS_MS});
    await system.moveAppTo('active');
    expect(disk.files.size).toBe(1);
  });

  test('a refusal carries its status and leaves nothing', async () => {
    const {save, disk, sheet} = load(os);
    disk.serve = async () => ({statusCode: 404});
    await expect(save()).rejects.toMatchObject({status: 404});
    expect(sheet.offered).toEqual([]);
    expect(disk.folders.size).toBe(0);
  });
});

test('iOS: a download that hangs as resumable rejects', async () => {
  const {save, disk} = load('ios');
  disk.serve = (_, emit) => new Promise(() => emit('resumable'));
  await expect(save()).rejects.toThrow('interrupted');
});

test('Android: two saves at once each get their own answer', async () => {
  const {save, sheet} = load('android');
  // The library keeps only the latest promise.
  let answer;
  sheet.native.open = () => new Promise(resolve => (answer = resolve));
  const results = [];
  [save(), save()].forEach(saving => saving.then(saved => results.push(saved)));
  for (const success of [true, false]) {
    await settle();
    answer({success});
  }
  await settle();
  expect(results).toEqual([true, false]);
});

test('iOS: the file goes when the sheet closes', async () => {
  const {save, disk} = load('ios');
  await save();
  expect(disk.files.size).toBe(0);
});

test.each([false, true])(
  'Android: the file stays a while for its reader (cancelled: %s)',
  async cancels => {
    const {save, disk, sheet, system} = load('android');
    sheet.cancels = cancels;
    await save();
    await system.moveAppTo('background');
    expect(disk.files.size).toBe(1);

    jest.useFakeTimers({now: Date.now() + TWO_HOURS_MS});
    await system.moveAppTo('active');
    expect(disk.files.size).toBe(0);
  },
);
