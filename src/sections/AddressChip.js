import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {splitEmail} from '@dewpost/rules';
import Chip from '../components/Chip';
import {useUnreadCount} from '../hooks/useInbox';
import {statusIn, useOverview} from '../hooks/useOverview';
import {activate, selectIsGone, useAddresses} from '../stores/AddressStore';

/** The local part of `email`, or all of it if the local part is not unique in `addresses`. */
const getDisplayName = (email, addresses) => {
  const {localPart} = splitEmail(email);
  const matches = addresses.filter(
    address => splitEmail(address.email).localPart === localPart,
  );
  return matches.length > 1 ? email : localPart;
};

const AddressChip = ({address, ...props}) => {
  const {t} = useTranslation();
  const held = useAddresses(state => state.held);
  const status = statusIn(useOverview(), address);
  const unreadCount = useUnreadCount(address) ?? status?.unread;
  const isReadOnly = status?.read_only;
  const isGone = useAddresses(state => selectIsGone(state, address));
  const labelParts = [
    address.email,
    isReadOnly && t('address.readOnly'),
    unreadCount > 0 && t('inbox.unreadCount', {count: unreadCount}),
  ];
  return (
    <Chip
      role="tab"
      text={getDisplayName(address.email, held)}
      label={labelParts.filter(Boolean).join(', ')}
      icon={(isGone && 'circleAlert') || (isReadOnly && 'lock')}
      count={unreadCount}
      onPress={() => activate(address.address_id)}
      {...props}
    />
  );
};

export default memo(AddressChip);
