import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import FileRow from '../components/FileRow';
import {useRoom} from '../components/useRoom';
import {formatSize} from '../Format';
import {useSaveFile} from '../hooks/useMessage';
import {attachmentFile} from '../services/Messages';

const Attachment = ({address, messageId, attachment}) => {
  const {t} = useTranslation();
  const {filename, content_type, size_bytes} = attachment;
  const {save, saving, failed, progress} = useSaveFile(
    address,
    attachmentFile(messageId, attachment),
  );
  const size = formatSize(size_bytes);
  const note = saving
    ? t('message.progress', {percent: Math.round(progress * 100), size})
    : size;
  const label = failed ? t('action.retry') : t('action.save');
  return (
    <FileRow
      name={filename}
      type={content_type}
      note={failed ? t('message.notSaved') : note}
      noteTone={failed ? 'danger' : 'muted'}
      progress={progress}>
      <Button
        kind="soft"
        small
        iconOnly={useRoom().narrow}
        icon={failed ? 'rotateCw' : 'download'}
        label={label}
        aria-label={`${label} ${filename}`}
        busy={saving}
        onPress={save}
      />
    </FileRow>
  );
};

export default memo(Attachment);
