import {useId} from 'react';

/** A text field, or a menu where there are `options`. */
const Field = ({label, options, ...props}) => {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {options ? (
        <select id={id} {...props}>
          {options.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input
          id={id}
          required
          autoComplete="off"
          spellCheck={false}
          {...props}
        />
      )}
    </div>
  );
};

export default Field;
