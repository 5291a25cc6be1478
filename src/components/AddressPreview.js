import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../Tokens';
import Txt from './Txt';

const TYPE = {font: 'mono', maxFontSizeMultiplier: 1.2, style: layout.shrink};

/** The address that Create would make. A long one wraps before its @. */
const AddressPreview = ({name, domain}) => {
  const {t} = useTranslation();
  return (
    <View accessible testID="address-preview" style={styles.preview}>
      <Txt tone={name ? 'text' : 'muted'} {...TYPE}>
        {name || t('custom.placeholder')}
      </Txt>
      <Txt tone="muted" {...TYPE}>{`@${domain}`}</Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});

export default memo(AddressPreview);
