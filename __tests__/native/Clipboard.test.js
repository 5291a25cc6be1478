import {freshPhone} from './mocks/phone';

test('copying hands the text to the system and resolves', async () => {
  const {native} = freshPhone('android');
  const {clipboard} = require('../../src/native/Clipboard');
  await expect(clipboard.copy('048291')).resolves.toBeUndefined();
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('048291');
});
