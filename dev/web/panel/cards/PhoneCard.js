import {useMutation} from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {closeApp, openApp, restartApp} from '../../frame/appLife.js';
import {erasePhone, phone} from '../../phone/state.js';
import {useStored} from '../../phone/useStored.js';
import ActionRow from '../controls/ActionRow.js';
import Card from '../controls/Card.js';
import Outcome from '../controls/Outcome.js';
import Switch from '../controls/Switch.js';

const WARNING =
  'Start over? This phone’s addresses and their mail will be lost.';

const startOver = () => {
  // eslint-disable-next-line no-alert -- an erased secret cannot be brought back
  if (window.confirm(WARNING)) {
    restartApp(erasePhone);
  }
};

const PhoneCard = () => {
  const isOpen = useStored(phone.appOpen);
  const close = useMutation({mutationFn: closeApp});
  return (
    <Card icon={Smartphone} title="Phone">
      <Switch
        label="Connection"
        stored={phone.connected}
        on="Turn it off for airplane mode."
        off="Cut: every call from the app fails."
      />
      {isOpen ? (
        <ActionRow
          label="The app is open"
          hint="Close it to get notices."
          action="Close app"
          onClick={close.mutate}
        />
      ) : (
        <ActionRow
          label="The app is closed"
          hint="Opening it is a cold start."
          action="Open app"
          onClick={openApp}
        />
      )}
      <ActionRow
        label="New phone"
        hint="Keeps only the store account."
        action="Start over"
        onClick={startOver}
      />
      <Outcome of={close} />
    </Card>
  );
};

export default PhoneCard;
