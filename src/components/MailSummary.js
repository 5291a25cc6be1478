import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../Tokens';
import Age from './Age';
import Dot from './Dot';
import Icon from './Icon';
import Txt from './Txt';

const MailSummary = ({
  sender,
  subject,
  message: {snippet, received_at, read, has_attachments},
}) => (
  <View style={layout.fill}>
    <View style={[layout.row, styles.top]}>
      <Txt
        font={read ? 'medium' : 'bold'}
        numberOfLines={1}
        style={layout.fill}>
        {sender}
      </Txt>
      {has_attachments && <Icon name="paperclip" size={14} tone="muted" />}
      <Age at={received_at} />
      {!read && <Dot />}
    </View>
    <Txt
      size="secondary"
      font={read ? 'regular' : 'semibold'}
      numberOfLines={1}
      style={styles.subject}>
      {subject}
    </Txt>
    {snippet ? (
      <Txt size="secondary" tone="muted" numberOfLines={1}>
        {snippet}
      </Txt>
    ) : null}
  </View>
);

const styles = StyleSheet.create({top: {gap: 6}, subject: {fontSize: 15}});

export default memo(MailSummary);
