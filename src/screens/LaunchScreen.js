import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {describeFailure} from '../Format';
import {useFirstAddress} from '../hooks/useStartup';

const LaunchScreen = () => {
  const {t} = useTranslation();
  const {failure, trying, retry} = useFirstAddress();
  if (!failure) {
    return (
      <Screen>
        <EmptyState title={t('app.name')} body={t('app.tagline')} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button label={t('action.retry')} busy={trying} onPress={retry} />
      }>
      {failure.code === 'offline' ? (
        <EmptyState
          icon="wifiOff"
          title={t('launch.offline')}
          body={t('launch.offlineBody')}
        />
      ) : (
        <EmptyState
          icon="circleAlert"
          title={t('launch.failed')}
          body={describeFailure(failure)}
        />
      )}
    </Screen>
  );
};

export default LaunchScreen;
