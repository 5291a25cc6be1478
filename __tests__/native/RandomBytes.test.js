import {freshPhone} from './mocks/phone';

test("the bytes come from the phone's generator", () => {
  const {native} = freshPhone('android');
  // As in Hermes under the New Architecture.
  delete global.crypto;
  global.RN$Bridgeless = true;
  native.RNGetRandomValues.getRandomBase64.mockReturnValue('AQL/');

  const {randomBytes} = require('../../src/native/RandomBytes');
  expect(randomBytes(3)).toEqual(Uint8Array.of(1, 2, 255));
});
