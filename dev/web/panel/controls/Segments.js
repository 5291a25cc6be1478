import {useStored} from '../../phone/useStored.js';

const Segments = ({label, options, stored, onChange = stored.set}) => {
  const current = useStored(stored);
  return (
    <fieldset className="segments">
      <legend>{label}</legend>
      <div>
        {Object.entries(options).map(([value, name]) => (
          <label key={value}>
            <input
              type="radio"
              name={stored.key}
              checked={value === current}
              onChange={() => onChange(value)}
            />
            {name}
          </label>
        ))}
      </div>
    </fieldset>
  );
};

export default Segments;
