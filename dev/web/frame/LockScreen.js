import {useQuery} from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import moment from 'moment';
import {phone} from '../phone/state.js';
import {PUSH_POLL_MS} from '../phone/timing.js';
import {useStored} from '../phone/useStored.js';
import AppIcon from './AppIcon.js';
import {openApp} from './appLife.js';
import Notice from './Notice.js';
import {showPushes} from './pushes.js';

const LockScreen = () => {
  const tray = useStored(phone.tray);
  const allowed = useStored(phone.permission) === 'allowed';
  const {dataUpdatedAt} = useQuery({
    queryKey: ['pushes'],
    queryFn: showPushes,
    refetchInterval: PUSH_POLL_MS,
    refetchIntervalInBackground: true,
  });
  const now = moment(dataUpdatedAt || undefined);

  return (
    <div className="lock-screen">
      <Lock size={20} aria-hidden />
      <p>{now.format('dddd D MMMM')}</p>
      <time>{now.format('HH:mm')}</time>
      <ul className="tray" aria-label="Notices" aria-live="polite">
        {tray.map(notice => (
          <Notice key={notice.id} notice={notice} />
        ))}
        {tray.length === 0 && (
          <li className="no-notices">
            {allowed
              ? 'The app is closed. Send it a mail to see a notice here.'
              : 'The app is closed, and it has no permission to show notices.'}
          </li>
        )}
      </ul>
      <button className="launcher" onClick={openApp}>
        <AppIcon size={60} />
        Open Dewpost
      </button>
      <iframe hidden title="Background check" src="/headless.html" />
    </div>
  );
};

export default LockScreen;
