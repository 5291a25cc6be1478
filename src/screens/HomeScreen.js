import {useTranslation} from 'react-i18next';
import Logo from '../components/Logo';
import Screen from '../components/Screen';
import TitleBar from '../components/TitleBar';
import {useRoom} from '../components/useRoom';
import {useShowsMail} from '../hooks/useInbox';
import AddAddressChip from '../sections/AddAddressChip';
import AddressCard from '../sections/AddressCard';
import AddressGone from '../sections/AddressGone';
import AddressSwitcher from '../sections/AddressSwitcher';
import LatestMail from '../sections/LatestMail';
import ReadOnlyBanner from '../sections/ReadOnlyBanner';
import TroubleBanner from '../sections/TroubleBanner';
import {selectActiveIsGone, useAddresses} from '../stores/AddressStore';

const HomeScreen = () => {
  const {t} = useTranslation();
  const {narrow} = useRoom();
  const gone = useAddresses(selectActiveIsGone);
  useShowsMail();
  return (
    <Screen
      inTabs
      header={
        <>
          <TitleBar leading={<Logo size={32} />} title={t('app.name')}>
            <AddAddressChip brief={narrow} />
          </TitleBar>
          <AddressSwitcher />
        </>
      }>
      <TroubleBanner body={t('home.offlineBody')} />
      {gone ? (
        <AddressGone />
      ) : (
        <>
          <ReadOnlyBanner />
          <AddressCard />
          <LatestMail />
        </>
      )}
    </Screen>
  );
};

export default HomeScreen;
