import {memo, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Txt from './Txt';

const FieldNote = ({hint, error}) => {
  // Neither phone speaks a text for its role alone.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  return (
    <Txt
      size="caption"
      tone={error ? 'danger' : 'muted'}
      role={error ? 'alert' : undefined}>
      {error || hint}
    </Txt>
  );
};

export default memo(FieldNote);
