import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import Card from '../components/Card';
import Halo from '../components/Halo';
import Logo from '../components/Logo';
import MailCell from '../components/MailCell';
import Row from '../components/Row';
import TextLink from '../components/TextLink';
import Txt from '../components/Txt';
import {LATEST_MAIL_COUNT} from '../Config';
import {useMessages} from '../hooks/useInbox';
import {useMailActions} from '../hooks/useMailActions';
import {useActiveAddress} from '../hooks/useOverview';
import {useTrouble} from '../stores/ConnectionStore';
import {layout} from '../Tokens';
import SkeletonRows from './SkeletonRows';

const LatestMail = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const actions = useMailActions();
  const messages = useMessages();
  const isReadOnly = useActiveAddress().status?.read_only;
  const loading = !useTrouble() && !messages;
  const latest = messages?.slice(0, LATEST_MAIL_COUNT) ?? [];
  return (
    <View>
      <View style={[layout.spread, styles.head]}>
        <Txt size="heading" role="heading">
          {t('home.latest')}
        </Txt>
        <TextLink
          label={t('home.openInbox')}
          onPress={() => navigate('Inbox')}
        />
      </View>
      {loading && <SkeletonRows count={1} />}
      {!loading && latest.length === 0 && (
        <Card>
          <Row
            leading={
              <Halo size={66} ripples={!isReadOnly}>
                <Logo size={28} />
              </Halo>
            }
            title={isReadOnly ? t('inbox.empty') : t('inbox.waiting')}
            font="semibold"
            note={isReadOnly ? t('inbox.emptyBody') : t('inbox.waitingBody')}
          />
        </Card>
      )}
      {latest.map((message, index) => (
        <MailCell
          key={message.id}
          message={message}
          isFirst={index === 0}
          isLast={index === latest.length - 1}
          actions={actions}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({head: {marginBottom: 2}});

export default memo(LatestMail);
