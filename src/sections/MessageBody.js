import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../components/Card';
import Note from '../components/Note';
import PlainText from '../components/PlainText';
import {PAPER} from '../Palettes';
import {host} from '../services/Host';
import {openLink} from '../services/Links';
import {mailDocument} from '../services/MailDocument';
import {useSettings} from '../stores/SettingsStore';
import {layout} from '../Tokens';

const WARNING_PROPS = {icon: 'triangleAlert', tone: 'warning'};

const MessageBody = ({message: {html, text, snippet, unreadable}}) => {
  const {t} = useTranslation();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const remoteImages = useSettings(settings => settings.remoteImages);
  const page = useMemo(
    () => html && mailDocument(html, {remoteImages}),
    [html, remoteImages],
  );
  if (hasViewFailed) {
    return (
      <>
        <Note {...WARNING_PROPS} text={t('message.viewFailed')} />
        <PlainText text={text ?? snippet} onLink={openLink} />
      </>
    );
  }
  if (page) {
    return (
      <Card style={[layout.fill, styles.paper]}>
        <host.MailView
          document={page}
          label={t('message.body')}
          onLink={openLink}
          onFailure={() => setHasViewFailed(true)}
        />
      </Card>
    );
  }
  if (!text?.trim()) {
    return <PlainText text={t('message.noBody')} tone="muted" />;
  }
  return unreadable ? (
    <>
      <Note {...WARNING_PROPS} text={t('message.unreadable')} />
      <PlainText text={text} size="caption" font="mono" onLink={openLink} />
    </>
  ) : (
    <PlainText text={text} onLink={openLink} />
  );
};

const styles = StyleSheet.create({paper: {backgroundColor: PAPER}});

export default memo(MessageBody);
