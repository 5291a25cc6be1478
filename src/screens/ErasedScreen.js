import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {useClaim} from '../hooks/useAddressActions';

const ErasedScreen = () => {
  const {t} = useTranslation();
  const {claim, claiming} = useClaim('create');
  return (
    <Screen
      footer={
        <Button label={t('address.getNew')} busy={claiming} onPress={claim} />
      }>
      <EmptyState
        icon="shield"
        title={t('erase.doneTitle')}
        body={t('erase.doneBody')}
      />
    </Screen>
  );
};

export default ErasedScreen;
