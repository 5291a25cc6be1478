import Bell from 'lucide-react-native/icons/bell';
import {returnToApp, restartApp} from '../../frame/appLife.js';
import {phone} from '../../phone/state.js';
import {BACKGROUND_CHECK_SECONDS} from '../../phone/timing.js';
import {postPush} from '../../phone/tray.js';
import {useStored} from '../../phone/useStored.js';
import ActionRow from '../controls/ActionRow.js';
import Card from '../controls/Card.js';
import Segments from '../controls/Segments.js';
import Switch from '../controls/Switch.js';

const PERMISSIONS = {
  allowed: 'Allowed',
  unasked: 'Not asked yet',
  refused: 'Refused',
};

const setPermission = permission => {
  phone.permission.set(permission);
  returnToApp();
};

const setHasPush = hasPush => restartApp(() => phone.hasPush.set(hasPush));

const NotificationsCard = () => {
  const allowed = useStored(phone.permission) === 'allowed';
  return (
    <Card icon={Bell} title="Notifications">
      <Segments
        label="Permission"
        options={PERMISSIONS}
        stored={phone.permission}
        onChange={setPermission}
      />
      <Switch
        label="Push"
        stored={phone.hasPush}
        onChange={setHasPush}
        on="Turn it off to try the background check."
        off={`The closed app checks every ${BACKGROUND_CHECK_SECONDS} seconds.`}
      />
      <ActionRow
        label="Test notice"
        hint={
          allowed ? 'A push with no mail behind it.' : 'Needs the permission.'
        }
        action="Show it"
        disabled={!allowed}
        onClick={() =>
          postPush({sender: 'Dewpost', subject: 'This is a test notice'})
        }
      />
    </Card>
  );
};

export default NotificationsCard;
