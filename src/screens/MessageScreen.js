import {useTranslation} from 'react-i18next';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import {senderOf} from '../Format';
import {useMarkRead, useMessage} from '../hooks/useMessage';
import AttachmentBar from '../sections/AttachmentBar';
import BackBar from '../sections/BackBar';
import MessageBody from '../sections/MessageBody';
import MessageHead from '../sections/MessageHead';
import MessageMissing from '../sections/MessageMissing';
import {deleteMessage} from '../services/Deletions';
import {showTab} from '../services/Navigator';

const MessageScreen = ({navigation: {navigate}, route: {params}}) => {
  const {t} = useTranslation();
  const opened = useMessage(params);
  const {address, message, summary} = opened;
  useMarkRead(opened);
  const remove = () => {
    deleteMessage(address, params.messageId);
    showTab('Inbox');
  };
  const header = summary ? (
    <BackBar
      title={senderOf(summary)}
      subtitle={summary.from_name && summary.from}>
      <IconButton
        icon="info"
        label={t('details.title')}
        onPress={() => navigate('Details', params)}
      />
      <IconButton icon="trash" label={t('action.delete')} onPress={remove} />
    </BackBar>
  ) : (
    <BackBar />
  );
  const footer = message?.attachments.length > 0 && (
    <AttachmentBar
      address={address}
      message={message}
      onUnfold={() => navigate('Attachments', params)}
    />
  );
  return (
    <Screen fixed header={header} footer={footer}>
      {summary && (
        <MessageHead
          summary={summary}
          link={message?.link}
          linkPurpose={message?.link_purpose}
        />
      )}
      {message ? (
        <MessageBody key={message.id} message={message} />
      ) : (
        <MessageMissing {...opened} />
      )}
    </Screen>
  );
};

export default MessageScreen;
