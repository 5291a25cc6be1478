import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import Banner from '../components/Banner';
import Button from '../components/Button';
import NameField from '../components/NameField';
import Screen from '../components/Screen';
import {describeFailure} from '../Format';
import BackBar from '../sections/BackBar';
import TroubleBanner from '../sections/TroubleBanner';
import {addDomain} from '../services/Domains';

const AddDomainScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const [text, setText] = useState(route.params?.name ?? '');
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: addDomain,
  });
  const add = () =>
    mutate(text, {onSuccess: ({id}) => navigation.popTo('Domain', {id})});
  const type = typed => {
    setText(typed);
    if (error) {
      reset();
    }
  };
  return (
    <Screen
      header={<BackBar title={t('domain.add')} />}
      footer={
        <Button
          label={t('domain.continue')}
          busy={isPending}
          disabled={!text.trim()}
          onPress={add}
        />
      }>
      <NameField
        autoFocus
        label={t('domain.nameLabel')}
        placeholder={t('domain.placeholder')}
        hint={t('domain.nameHint')}
        error={error && describeFailure(error)}
        value={text}
        onChangeText={type}
        onSubmitEditing={add}
        keyboardType="url"
      />
      <TroubleBanner />
      <Banner
        icon="info"
        tone="text"
        title={t('domain.tipTitle')}
        body={t('domain.tipBody')}
      />
    </Screen>
  );
};

export default AddDomainScreen;
