import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../components/Card';
import LinkRow from '../components/LinkRow';
import {formatSize} from '../Format';
import Attachment from './Attachment';

/** One attachment with its Save, or several folded into a row that lists them. */
const AttachmentBar = ({address, message: {id, attachments}, onUnfold}) => {
  const {t} = useTranslation();
  const bytes = attachments.reduce((sum, file) => sum + file.size_bytes, 0);
  return (
    <Card>
      {attachments.length === 1 ? (
        <Attachment
          address={address}
          messageId={id}
          attachment={attachments[0]}
        />
      ) : (
        <LinkRow
          icon="paperclip"
          font="semibold"
          title={t('message.attachmentCount', {count: attachments.length})}
          value={formatSize(bytes)}
          onPress={onUnfold}
        />
      )}
    </Card>
  );
};

export default memo(AttachmentBar);
