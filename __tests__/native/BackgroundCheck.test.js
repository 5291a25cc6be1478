import {freshPhone, settle} from './mocks/phone';

const load = (os, task, appState = 'active') => {
  const {system, native} = freshPhone(os);
  system.moveAppTo(appState);
  const {backgroundCheck} = require('../../src/native/BackgroundCheck');
  backgroundCheck.define(task);
  return {...backgroundCheck, system, scheduler: native.RNBackgroundFetch};
};

test('the schedule outlives the app and a reboot, until stopped', async () => {
  const {start, stop, scheduler} = load('android', jest.fn());
  await start();
  expect(scheduler.configure).toHaveBeenCalledWith({
    minimumFetchInterval: 15,
    requiredNetworkType: 1,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
  await stop();
  expect(scheduler.stop).toHaveBeenCalledWith(null);
});

test('a run is finished only when its task is done', async () => {
  let done;
  const task = () => new Promise(resolve => (done = resolve));
  const {start, system, scheduler} = load('ios', task);
  await start();
  system.emit('fetch', {taskId: 'run', timeout: false});
  await settle();
  expect(scheduler.finish).not.toHaveBeenCalled();
  done();
  await settle();
  expect(scheduler.finish.mock.calls).toEqual([['run']]);
});

test('iOS: the run that launched the app needs no screen', async () => {
  const task = jest.fn();
  const {system, scheduler} = load('ios', task, 'background');
  system.emit('fetch', {taskId: 'run', timeout: false});
  await settle();
  expect(task).toHaveBeenCalledTimes(1);
  expect(scheduler.finish.mock.calls).toEqual([['run']]);
});

test.each([
  ['ios', 'active'],
  ['android', 'background'],
])('%s: loading while %s schedules nothing', async (os, appState) => {
  const {scheduler} = load(os, jest.fn(), appState);
  await settle();
  expect(scheduler.configure).not.toHaveBeenCalled();
});

test('a headless run is finished even if its task fails', async () => {
  const task = () => Promise.reject(new Error('Locked'));
  const {system, scheduler} = load('android', task);
  await expect(
    system.runHeadless('BackgroundFetch', {taskId: 'run'}),
  ).rejects.toThrow('Locked');
  expect(scheduler.finish.mock.calls).toEqual([['run']]);
});

test('a time-out is finished at once, without a check', async () => {
  const task = jest.fn();
  const {start, system, scheduler} = load('android', task);
  await start();
  system.emit('fetch', {taskId: 'awake', timeout: true});
  await system.runHeadless('BackgroundFetch', {
    taskId: 'headless',
    timeout: true,
  });
  expect(scheduler.finish.mock.calls).toEqual([['awake'], ['headless']]);
  expect(task).not.toHaveBeenCalled();
});

test('Background App Refresh being off is the only failure let pass', async () => {
  const {start, scheduler} = load('ios', jest.fn());
  scheduler.configure
    .mockRejectedValueOnce({code: 'configure', message: '1'})
    .mockRejectedValueOnce(new Error('Broken'));
  await expect(start()).resolves.toBeUndefined();
  await expect(start()).rejects.toThrow('Broken');
});
