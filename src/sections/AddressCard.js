import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AddressText from '../components/AddressText';
import Button from '../components/Button';
import Card from '../components/Card';
import Note from '../components/Note';
import {useCopyIcon} from '../components/useCopyIcon';
import {useClaim} from '../hooks/useAddressActions';
import {useActiveAddress} from '../hooks/useOverview';
import {copyAddress} from '../services/Clipboard';
import {useTrouble} from '../stores/ConnectionStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {layout, SPACE} from '../Tokens';
import AddressTools from './AddressTools';

const AddressCard = () => {
  const {t} = useTranslation();
  const {address, status} = useActiveAddress();
  const {claim, claiming} = useClaim('change');
  const copy = useCopyIcon(() => copyAddress(address.email));
  const canChange = !useTrouble() && !status?.read_only;
  const lifetime = useIsPremium()
    ? {icon: 'infinity', text: t('premium.feature.kept')}
    : {icon: 'clock', text: t('address.expires')};
  return (
    <Card style={styles.card}>
      <AddressTools address={address} canChange={canChange && !claiming} />
      <View style={layout.tight}>
        <AddressText email={address.email} />
        <Note {...lifetime} />
      </View>
      <View style={[layout.wrap, styles.buttons]}>
        <Button label={t('action.copy')} style={styles.copy} {...copy} />
        <Button
          kind="soft"
          icon="shuffle"
          label={t('action.change')}
          busy={claiming}
          disabled={!canChange}
          onPress={claim}
          style={styles.change}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACE.xl, paddingTop: SPACE.sm},
  buttons: {marginTop: SPACE.lg, gap: 10},
  copy: {flexGrow: 4, paddingHorizontal: SPACE.md},
  change: {flexGrow: 1, paddingHorizontal: SPACE.md},
});

export default memo(AddressCard);
