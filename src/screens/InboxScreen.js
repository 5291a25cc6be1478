import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Dot from '../components/Dot';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import TitleBar from '../components/TitleBar';
import Txt from '../components/Txt';
import {useRefresh, useShowsMail} from '../hooks/useInbox';
import {useActiveAddress} from '../hooks/useOverview';
import AddAddressChip from '../sections/AddAddressChip';
import AddressGone from '../sections/AddressGone';
import AddressSwitcher from '../sections/AddressSwitcher';
import InboxList from '../sections/InboxList';
import {useTrouble} from '../stores/ConnectionStore';
import {layout} from '../Tokens';

const InboxScreen = () => {
  const {t} = useTranslation();
  const {address, gone, status} = useActiveAddress();
  const {refresh, refreshing} = useRefresh();
  const live = !useTrouble() && !gone && !status?.read_only;
  useShowsMail();
  const header = (
    <>
      <TitleBar title={t('tab.Inbox')}>
        <View style={[layout.row, styles.status]}>
          {live && <Dot tone="success" />}
          {live && (
            <Txt size="secondary" tone="muted" maxFontSizeMultiplier={1.3}>
              {t('inbox.live')}
            </Txt>
          )}
          <IconButton
            icon="refreshCw"
            label={t('inbox.refresh')}
            busy={refreshing}
            disabled={gone}
            onPress={refresh}
          />
        </View>
      </TitleBar>
      <AddressSwitcher>
        <AddAddressChip />
      </AddressSwitcher>
    </>
  );
  return (
    <Screen inTabs fixed={!gone} header={header}>
      {gone ? <AddressGone /> : <InboxList key={address.address_id} />}
    </Screen>
  );
};

const styles = StyleSheet.create({status: {gap: 6, marginRight: -10}});

export default InboxScreen;
