import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {describeFailure} from '../Format';
import Button from './Button';
import EmptyState from './EmptyState';

const LoadFailure = ({failure, onRetry}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={failure.code === 'offline' ? 'wifiOff' : 'cloudOff'}
      title={t('status.loadFailed')}
      body={describeFailure(failure)}>
      <Button
        kind="soft"
        icon="rotateCw"
        label={t('action.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
};

export default memo(LoadFailure);
