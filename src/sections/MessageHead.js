import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CopyChip from '../components/CopyChip';
import LinkButton from '../components/LinkButton';
import Scroller from '../components/Scroller';
import Txt from '../components/Txt';
import {useRoom} from '../components/useRoom';
import {formatDayAndTime, subjectOf} from '../Format';
import {copyText} from '../services/Clipboard';
import {openLink} from '../services/Links';
import {layout} from '../Tokens';

const LONG_SUBJECT = 40;

/** Subject, code and link. Capped, so that large text leaves room for the mail. */
const MessageHead = ({summary, link, linkPurpose}) => {
  const {t} = useTranslation();
  const {short} = useRoom();
  const {code} = summary;
  const subject = subjectOf(summary);
  return (
    <Scroller
      alwaysBounceVertical={false}
      style={styles.head}
      contentContainerStyle={layout.stack}>
      <View style={layout.spread}>
        <Txt
          size={subject.length > LONG_SUBJECT ? 'heading' : 'subtitle'}
          role="heading"
          selectable
          numberOfLines={short && (code || link) ? 2 : undefined}
          style={layout.shrink}>
          {subject}
        </Txt>
        <Txt size="caption" tone="muted">
          {formatDayAndTime(summary.received_at)}
        </Txt>
      </View>
      {(code || link) && (
        <View style={layout.wrap}>
          {code && (
            <CopyChip
              kind="mainCode"
              text={code}
              label={t('message.copyCode', {code})}
              onCopy={copyText}
              style={layout.grow}
            />
          )}
          {link && (
            <LinkButton
              url={link}
              purpose={linkPurpose}
              onOpen={openLink}
              style={layout.grow}
            />
          )}
        </View>
      )}
    </Scroller>
  );
};

const styles = StyleSheet.create({
  head: {flexGrow: 0, flexShrink: 0, maxHeight: '60%'},
});

export default memo(MessageHead);
