import {memo} from 'react';
import RadioMark from './RadioMark';
import Row from './Row';
import RowGroup from './RowGroup';

/** `options` are `{id, title, note}`. */
const RadioList = ({label, options, chosen, onChoose, font}) => (
  <RowGroup role="radiogroup" aria-label={label}>
    {options.map(({id, ...option}) => (
      <Row
        key={id}
        role="radio"
        aria-checked={id === chosen}
        onPress={() => onChoose(id)}
        font={font}
        {...option}>
        <RadioMark checked={id === chosen} />
      </Row>
    ))}
  </RowGroup>
);

export default memo(RadioList);
