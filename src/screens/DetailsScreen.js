import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import PlainText from '../components/PlainText';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import {useMessage, useSaveFile} from '../hooks/useMessage';
import BackBar from '../sections/BackBar';
import MessageFacts from '../sections/MessageFacts';
import MessageMissing from '../sections/MessageMissing';
import {openLink} from '../services/Links';
import {sourceFile} from '../services/Messages';

const DetailsScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const [part, setPart] = useState('headers');
  const opened = useMessage(params);
  const {address, message} = opened;
  const {save, saving} = useSaveFile(address, sourceFile(params.messageId));
  const bar = <BackBar title={t('details.title')} />;
  if (!message) {
    return (
      <Screen fixed header={bar}>
        <MessageMissing {...opened} />
      </Screen>
    );
  }
  const titles = {headers: t('details.headers'), text: t('details.text')};
  return (
    <Screen
      fixed={part === 'text'}
      header={
        <>
          {bar}
          <Segments titles={titles} chosen={part} onChoose={setPart} />
        </>
      }
      footer={
        <Button
          icon="download"
          label={t('details.saveSource')}
          busy={saving}
          onPress={save}
        />
      }>
      {part === 'text' ? (
        <PlainText
          text={message.text || t('details.noText')}
          size="secondary"
          font="mono"
          onLink={openLink}
        />
      ) : (
        <MessageFacts message={message} />
      )}
    </Screen>
  );
};

export default DetailsScreen;
