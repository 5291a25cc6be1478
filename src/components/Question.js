import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../Tokens';
import Icon from './Icon';
import Row from './Row';
import Txt from './Txt';

const Question = ({question, answer}) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={question}
        font="medium"
        aria-expanded={open}
        onPress={() => setOpen(!open)}>
        <Icon
          name={open ? 'chevronUp' : 'chevronDown'}
          size={18}
          tone="muted"
        />
      </Row>
      {open && (
        <Txt tone="muted" style={[layout.padded, styles.answer]}>
          {answer}
        </Txt>
      )}
    </>
  );
};

const styles = StyleSheet.create({answer: {paddingTop: 0, fontSize: 15}});

export default memo(Question);
