import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {formatDayAndTime, senderOf, subjectOf} from '../Format';
import {SIZE, SPACE} from '../Tokens';
import Avatar from './Avatar';
import CopyChip from './CopyChip';
import MailSummary from './MailSummary';
import SwipeToDelete from './SwipeToDelete';
import Tap from './Tap';

const MailRow = ({message, onOpen, onHold, onDelete, onCopy}) => {
  const {t} = useTranslation();
  const sender = senderOf(message);
  const subject = subjectOf(message);
  const spoken = [
    !message.read && t('inbox.unread'),
    sender,
    subject,
    message.has_attachments && t('inbox.hasAttachments'),
    formatDayAndTime(message.received_at),
  ];
  return (
    <SwipeToDelete onDelete={() => onDelete(message)}>
      <Tap
        as={Pressable}
        testID="mail-row"
        label={spoken.filter(Boolean).join(', ')}
        accessibilityHint={message.snippet}
        accessibilityActions={[{name: 'delete', label: t('action.delete')}]}
        onAccessibilityAction={() => onDelete(message)}
        onPress={() => onOpen(message)}
        onLongPress={() => onHold(message)}
        style={[styles.row, message.code && styles.roomForCode]}>
        <Avatar name={sender} />
        <MailSummary sender={sender} subject={subject} message={message} />
      </Tap>
      {message.code && (
        <CopyChip
          as={Pressable}
          kind="code"
          text={message.code}
          label={t('message.copyCode', {code: message.code})}
          onCopy={onCopy}
          style={styles.code}
        />
      )}
    </SwipeToDelete>
  );
};

// The chip lies over the row, not in it, so that screen readers reach both.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 13,
  },
  roomForCode: {paddingBottom: SIZE.target + 13},
  code: {
    position: 'absolute',
    left: SPACE.lg + SIZE.avatar + SPACE.md,
    bottom: 10,
  },
});

export default memo(MailRow);
