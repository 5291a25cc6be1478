import {useState} from 'react';
import {phone} from '../phone/state.js';
import {useStored} from '../phone/useStored.js';
import Notice from './Notice.js';

/** Drops the newest notice over the open app for a few seconds. */
const Banner = () => {
  const [earlier] = useState(phone.tray.get);
  const [newest] = useStored(phone.tray);
  if (!newest || earlier.some(({id}) => id === newest.id)) {
    return null;
  }
  return (
    <ul key={newest.id} className="tray banner" aria-label="Notices">
      <Notice notice={newest} />
    </ul>
  );
};

export default Banner;
