import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import LoadFailure from '../components/LoadFailure';
import Spinner from '../components/Spinner';
import {showTab} from '../services/Navigator';
import {layout} from '../Tokens';

/** In place of a message that is loading, could not be loaded, or is gone. */
const MessageMissing = ({gone, error, retry}) => {
  const {t} = useTranslation();
  if (!gone && !error) {
    return (
      <Card style={[layout.fill, layout.center]}>
        <Spinner accessible />
      </Card>
    );
  }
  return (
    <ScrollView contentContainerStyle={layout.grow}>
      {gone ? (
        <EmptyState
          icon="mailX"
          title={t('message.gone')}
          body={t('message.goneBody')}>
          <Button
            kind="soft"
            label={t('home.openInbox')}
            onPress={() => showTab('Inbox')}
          />
        </EmptyState>
      ) : (
        <LoadFailure failure={error} onRetry={retry} />
      )}
    </ScrollView>
  );
};

export default memo(MessageMissing);
