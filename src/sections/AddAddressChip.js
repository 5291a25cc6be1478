import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Chip from '../components/Chip';
import {useAddAddress} from '../hooks/useAddressActions';

const AddAddressChip = ({brief}) => {
  const {t} = useTranslation();
  const {add, adding} = useAddAddress();
  return (
    <Chip
      icon="plus"
      text={brief ? t('address.addBrief') : t('address.addChip')}
      label={t('address.add')}
      disabled={adding}
      onPress={add}
    />
  );
};

export default memo(AddAddressChip);
