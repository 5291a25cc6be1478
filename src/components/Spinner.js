import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../Theme';

const Spinner = ({tone = 'accent', style}) => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      color={useTheme()[tone]}
      aria-label={t('status.loading')}
      style={style}
    />
  );
};

export default memo(Spinner);
