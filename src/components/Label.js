import {memo} from 'react';
import Txt from './Txt';

const Label = props => (
  <Txt size="caption" font="semibold" tone="muted" {...props} />
);

export default memo(Label);
