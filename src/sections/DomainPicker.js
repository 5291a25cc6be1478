import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {displayDomain} from '@dewpost/rules';
import Banner from '../components/Banner';
import Label from '../components/Label';
import RadioList from '../components/RadioList';
import {describeFailure} from '../Format';
import {layout, SPACE} from '../Tokens';
import SkeletonRows from './SkeletonRows';

const DomainPicker = ({names, chosen, onChoose, error, onRetry}) => {
  const {t} = useTranslation();
  const missing = error ? (
    <Banner
      icon="cloudOff"
      title={t('status.loadFailed')}
      body={describeFailure(error)}
      actions={[{label: t('action.retry'), onPress: onRetry}]}
    />
  ) : (
    <SkeletonRows plain count={6} />
  );
  const options = names.map(id => ({id, title: `@${displayDomain(id)}`}));
  return (
    <View style={[layout.tight, styles.picker]}>
      <Label>{t('custom.domain')}</Label>
      {names.length === 0 ? (
        missing
      ) : (
        <RadioList
          label={t('custom.domain')}
          font="mono"
          options={options}
          chosen={chosen}
          onChoose={onChoose}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({picker: {marginTop: SPACE.xs}});

export default memo(DomainPicker);
