import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import IconButton from '../components/IconButton';
import Label from '../components/Label';
import QrCode from '../components/QrCode';
import {useRemoveAddress} from '../hooks/useAddressActions';
import {selectLiving, useAddresses} from '../stores/AddressStore';
import {useTrouble} from '../stores/ConnectionStore';
import {ask} from '../stores/DialogStore';
import {layout, SPACE} from '../Tokens';

/** The address card's top line: remove, QR code and the pencil. */
const AddressTools = ({address, canChange}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {confirmAndRemove, removing} = useRemoveAddress();
  const hasOthers = useAddresses(state => selectLiving(state).length > 1);
  const trouble = useTrouble();
  const showQrCode = () =>
    ask({
      title: t('address.qrTitle'),
      detail: address.email,
      content: (
        <QrCode
          text={address.email}
          label={t('address.qrOf', {email: address.email})}
        />
      ),
    });
  return (
    <View style={styles.tools}>
      <Label style={layout.fill}>{t('address.label')}</Label>
      {hasOthers && (
        <IconButton
          icon="trash"
          tone="muted"
          size={20}
          label={t('address.remove')}
          busy={removing}
          disabled={Boolean(trouble) || removing}
          onPress={() => confirmAndRemove(address)}
        />
      )}
      <IconButton
        icon="qrCode"
        tone="muted"
        size={20}
        label={t('address.showQr')}
        onPress={showQrCode}
      />
      <IconButton
        icon="pencil"
        tone="muted"
        size={20}
        label={t('custom.title')}
        disabled={!canChange}
        onPress={() => navigate('CustomAddress', {kind: 'change'})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md},
});

export default memo(AddressTools);
