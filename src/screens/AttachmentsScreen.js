import {useTranslation} from 'react-i18next';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import {useMessage} from '../hooks/useMessage';
import Attachment from '../sections/Attachment';
import BackBar from '../sections/BackBar';
import MessageMissing from '../sections/MessageMissing';
import TroubleBanner from '../sections/TroubleBanner';

const AttachmentsScreen = ({route}) => {
  const {t} = useTranslation();
  const opened = useMessage(route.params);
  const {address, message} = opened;
  return (
    <Screen
      fixed={!message}
      header={<BackBar title={t('message.attachments')} />}>
      {message ? (
        <>
          <TroubleBanner />
          <RowGroup>
            {message.attachments.map(attachment => (
              <Attachment
                key={attachment.id}
                address={address}
                messageId={message.id}
                attachment={attachment}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <MessageMissing {...opened} />
      )}
    </Screen>
  );
};

export default AttachmentsScreen;
