import {freshPhone} from './mocks/phone';

test('the languages are the current tags, best first', () => {
  const {native} = freshPhone('ios');
  const {languages} = require('../../src/native/Languages');
  expect(languages()).toEqual(['en-US']);

  native.RNLocalize.getLocales.mockReturnValue([
    {languageTag: 'de-AT'},
    {languageTag: 'fr-CH'},
  ]);
  expect(languages()).toEqual(['de-AT', 'fr-CH']);
});
