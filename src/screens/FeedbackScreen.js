import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {feedbackLength, feedbackProblem, foldFeedback} from '@dewpost/rules';
import Button from '../components/Button';
import Card from '../components/Card';
import Screen from '../components/Screen';
import TextField from '../components/TextField';
import ToggleRow from '../components/ToggleRow';
import {APP_VERSION} from '../Config';
import {describeFailure} from '../Format';
import {useFeedback} from '../hooks/useFeedback';
import BackBar from '../sections/BackBar';
import TroubleBanner from '../sections/TroubleBanner';

const FeedbackScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [withVersion, setWithVersion] = useState(true);
  const {text, type, send, sending, error} = useFeedback(() =>
    navigation.goBack(),
  );
  const body = foldFeedback(text);
  const problem = feedbackProblem(body);
  return (
    <Screen
      header={<BackBar title={t('feedback.title')} />}
      footer={
        <Button
          label={t('feedback.send')}
          busy={sending}
          disabled={Boolean(problem)}
          onPress={() => send(withVersion)}
        />
      }>
      <TextField
        multiline
        label={t('feedback.label')}
        placeholder={t('feedback.placeholder')}
        hint={problem ? t('feedback.tooShort') : t('feedback.hint')}
        error={
          problem === 'too_long'
            ? t('feedback.tooLong')
            : error && describeFailure(error)
        }
        counter={t('feedback.counter', {length: feedbackLength(body)})}
        value={text}
        onChangeText={type}
      />
      <TroubleBanner body={t('feedback.offlineBody')} />
      <Card>
        <ToggleRow
          title={t('feedback.attachVersion')}
          note={t('app.version', {version: APP_VERSION})}
          on={withVersion}
          onToggle={setWithVersion}
        />
      </Card>
    </Screen>
  );
};

export default FeedbackScreen;
