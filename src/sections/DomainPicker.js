import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {displayDomain} from '@dewpost/rules';
import Label from '../components/Label';
import LoadFailure from '../components/LoadFailure';
import RadioList from '../components/RadioList';
import {layout, SPACE} from '../Tokens';
import SkeletonRows from './SkeletonRows';

const DomainPicker = ({names, chosen, onChoose, error, onRetry}) => {
  const {t} = useTranslation();
  if (names.length === 0) {
    return error ? (
      <LoadFailure failure={error} onRetry={onRetry} />
    ) : (
      <SkeletonRows count={3} />
    );
  }
  const options = names.map(id => ({id, title: `@${displayDomain(id)}`}));
  return (
    <View style={[layout.tight, styles.picker]}>
      <Label>{t('custom.domain')}</Label>
      <RadioList
        label={t('custom.domain')}
        font="mono"
        options={options}
        chosen={chosen}
        onChoose={onChoose}
      />
    </View>
  );
};

const styles = StyleSheet.create({picker: {marginTop: SPACE.xs}});

export default memo(DomainPicker);
