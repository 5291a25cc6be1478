import {useMutation} from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {createBilling} from '../../../standIns/billing.js';
import {returnToApp} from '../../frame/appLife.js';
import {phone} from '../../phone/state.js';
import {useStored} from '../../phone/useStored.js';
import ActionRow from '../controls/ActionRow.js';
import Card from '../controls/Card.js';
import Outcome from '../controls/Outcome.js';
import Segments from '../controls/Segments.js';
import Switch from '../controls/Switch.js';

const OUTCOMES = {
  purchased: 'Paid',
  cancelled: 'Cancelled',
  failed: 'Failed',
  pending: 'Pending',
};

const billing = createBilling({serverUrl: window.location.origin});

const completePending = async () => {
  await billing.completePending();
  await returnToApp();
  return 'The payment went through.';
};

const StoreCard = () => {
  const pendingPlan = useStored(phone.pendingPlan);
  const connected = useStored(phone.connected);
  const complete = useMutation({mutationFn: completePending});
  return (
    <Card icon={ShoppingBag} title="Store">
      <Segments
        label="Next purchase"
        options={OUTCOMES}
        stored={phone.purchaseOutcome}
      />
      <Switch
        label="Renews"
        stored={phone.renews}
        on="The next purchase renews by itself."
        off="The next purchase lapses at its end."
      />
      <ActionRow
        label="Pending purchase"
        hint={
          pendingPlan
            ? `One ${pendingPlan} awaits payment.`
            : 'None at the moment.'
        }
        action="Complete"
        disabled={!pendingPlan || !connected}
        onClick={complete.mutate}
      />
      <Outcome of={complete} />
    </Card>
  );
};

export default StoreCard;
