import {memo} from 'react';
import Row from './Row';
import ToggleMark from './ToggleMark';

const ToggleRow = ({on, onToggle, ...props}) => (
  <Row role="switch" aria-checked={on} onPress={() => onToggle(!on)} {...props}>
    <ToggleMark on={on} />
  </Row>
);

export default memo(ToggleRow);
