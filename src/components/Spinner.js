import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../Theme';

const Spinner = ({tone = 'accent', ...props}) => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      color={useTheme()[tone]}
      accessibilityLabel={t('status.loading')}
      {...props}
    />
  );
};

export default memo(Spinner);
