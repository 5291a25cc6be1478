import {memo} from 'react';
import Icon from './Icon';
import Row from './Row';

const LinkRow = ({children, ...props}) => (
  <Row {...props}>
    {children}
    <Icon name="chevronRight" size={18} tone="muted" />
  </Row>
);

export default memo(LinkRow);
