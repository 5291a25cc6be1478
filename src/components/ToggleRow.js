import {memo} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../Theme';
import {SPACE} from '../Tokens';
import Row from './Row';

const ToggleRow = ({on, onToggle, ...props}) => {
  const {accent, onAccent, muted, surface} = useTheme();
  return (
    <Row {...props}>
      <Switch
        aria-label={props.title}
        value={on}
        onValueChange={onToggle}
        hitSlop={SPACE.md}
        trackColor={{true: accent, false: muted}}
        ios_backgroundColor={on ? accent : muted}
        thumbColor={on ? onAccent : surface}
      />
    </Row>
  );
};

export default memo(ToggleRow);
