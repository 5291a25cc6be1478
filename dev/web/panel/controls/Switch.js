import {useId} from 'react';
import {useStored} from '../../phone/useStored.js';

const Switch = ({label, on, off, stored, onChange = stored.set}) => {
  const checked = useStored(stored);
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <p id={`${id}-hint`} className="hint">
        {checked ? on : off}
      </p>
      <input
        id={id}
        type="checkbox"
        role="switch"
        aria-describedby={`${id}-hint`}
        checked={checked}
        onChange={({target}) => onChange(target.checked)}
      />
    </div>
  );
};

export default Switch;
