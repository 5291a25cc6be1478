import {createTapQueue} from '../../src/native/TapQueue';

test('a tap waits for a listener, and is handed over once', () => {
  const {deliver, subscribe} = createTapQueue();
  const [first, second] = [jest.fn(), jest.fn()];

  deliver('early');
  const unsubscribe = subscribe(first);
  deliver('live');
  unsubscribe();
  deliver('between');
  subscribe(second);

  expect(first.mock.calls).toEqual([['early'], ['live']]);
  expect(second.mock.calls).toEqual([['between']]);
});
