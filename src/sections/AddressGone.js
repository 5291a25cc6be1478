import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import {
  useAddAddress,
  useClaim,
  useRemoveAddress,
} from '../hooks/useAddressActions';
import {
  selectActive,
  selectHasDevice,
  useAddresses,
} from '../stores/AddressStore';

const AddressGone = () => {
  const {t} = useTranslation();
  const address = useAddresses(selectActive);
  const hasOthers = useAddresses(selectHasDevice);
  const {claim, claiming} = useClaim('create');
  const {add, adding} = useAddAddress();
  const {remove} = useRemoveAddress();
  return (
    <EmptyState
      icon="mailX"
      title={t('error.address_unavailable')}
      body={t('address.goneBody', {email: address.email})}>
      <Button
        label={t('address.getNew')}
        busy={claiming || adding}
        onPress={hasOthers ? add : claim}
      />
      {hasOthers && (
        <Button
          kind="soft"
          label={t('address.remove')}
          onPress={() => remove(address)}
        />
      )}
    </EmptyState>
  );
};

export default memo(AddressGone);
