import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ErrorCode} from '@dewpost/rules';
import AddressPreview from '../components/AddressPreview';
import Button from '../components/Button';
import Card from '../components/Card';
import LinkRow from '../components/LinkRow';
import NameField from '../components/NameField';
import Screen from '../components/Screen';
import {describeFailure} from '../Format';
import {useClaim} from '../hooks/useAddressActions';
import {useAddressForm} from '../hooks/useAddressForm';
import BackBar from '../sections/BackBar';
import DomainPicker from '../sections/DomainPicker';
import TroubleBanner from '../sections/TroubleBanner';
import {showTab} from '../services/Navigator';
import {useTrouble} from '../stores/ConnectionStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {showFailure} from '../stores/ToastStore';

const SHOWN_INLINE = [
  ErrorCode.ADDRESS_TAKEN,
  ErrorCode.LIMIT_REACHED,
  ErrorCode.INVALID_LOCAL_PART,
  ErrorCode.INVALID_DOMAIN,
];

const CustomAddressScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const form = useAddressForm(params.domain);
  const {domains, name, domain} = form;
  const isPremium = useIsPremium();
  const ready = !useTrouble() && form.valid && Boolean(domain);
  const {claim, claiming} = useClaim(params.kind, {
    onDone: () => showTab('Home'),
    onError: error =>
      SHOWN_INLINE.includes(error.code) && navigation.isFocused()
        ? form.refuse(error)
        : showFailure(error),
  });
  const create = () => {
    Keyboard.dismiss();
    claim({local_part: name, domain});
  };
  const footer = (
    <>
      {domain && !form.problem && (
        <AddressPreview name={name} domain={domain} />
      )}
      <Button
        label={t('custom.create')}
        busy={claiming}
        disabled={!ready}
        onPress={create}
      />
    </>
  );
  return (
    <Screen
      header={<BackBar title={t('custom.title')} />}
      footer={footer}
      backToTopOn={form.problem?.code}>
      <NameField
        label={t('custom.name')}
        placeholder={t('custom.placeholder')}
        hint={t('custom.hint')}
        error={form.problem && describeFailure(form.problem)}
        valid={form.valid}
        value={form.text}
        onChangeText={form.type}
        keyboardType="ascii-capable"
      />
      {domain && <TroubleBanner />}
      <DomainPicker
        names={domains.names}
        error={domains.error}
        onRetry={domains.retry}
        chosen={domain}
        onChoose={form.pick}
      />
      <Card>
        <LinkRow
          icon="globe"
          title={t('custom.ownDomain')}
          value={!isPremium && t('premium.tag')}
          onPress={() => navigation.navigate('Domains', undefined, {pop: true})}
        />
      </Card>
    </Screen>
  );
};

export default CustomAddressScreen;
