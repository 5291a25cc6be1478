import {tapNotice} from '../phone/tray.js';
import '../styles/notices.css';
import AppIcon from './AppIcon.js';

const SOURCES = {push: 'Push', local: 'Background check'};

const Notice = ({notice}) => (
  <li>
    <button className="notice" onClick={() => tapNotice(notice)}>
      <AppIcon size={40} />
      <strong>{notice.title}</strong>
      <small>{SOURCES[notice.source]}</small>
      <span>{notice.body}</span>
    </button>
  </li>
);

export default Notice;
