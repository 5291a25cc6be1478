import {memo} from 'react';
import TextField from './TextField';

/** A field for text that the keyboard must leave as typed. */
const NameField = props => (
  <TextField
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    spellCheck={false}
    returnKeyType="done"
    {...props}
  />
);

export default memo(NameField);
