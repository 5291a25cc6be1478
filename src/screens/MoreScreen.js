import {useTranslation} from 'react-i18next';
import Card from '../components/Card';
import LinkRow from '../components/LinkRow';
import Logo from '../components/Logo';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import TitleBar from '../components/TitleBar';
import Txt from '../components/Txt';
import {APP_VERSION} from '../Config';
import EraseRow from '../sections/EraseRow';
import SettingRows from '../sections/SettingRows';
import {useIsPremium} from '../stores/EntitlementStore';

const MoreScreen = ({navigation: {navigate}}) => {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Screen inTabs header={<TitleBar title={t('tab.More')} />}>
      <Card ground="accentSoft" edge="accentSoft">
        <LinkRow
          leading={<Logo size={36} />}
          font="semibold"
          title={t('premium.title')}
          note={isPremium ? t('premium.active') : t('premium.summary')}
          onPress={() => navigate('Premium')}
        />
      </Card>
      <SettingRows />
      <RowGroup>
        <LinkRow
          icon="circleQuestionMark"
          title={t('faq.title')}
          onPress={() => navigate('Faq')}
        />
        <LinkRow
          icon="messageSquare"
          title={t('feedback.title')}
          onPress={() => navigate('Feedback')}
        />
        <LinkRow
          icon="shield"
          title={t('legal.title')}
          onPress={() => navigate('Legal', {page: 'privacy'})}
        />
        <EraseRow />
      </RowGroup>
      <Txt size="caption" tone="muted" centered>
        {t('app.version', {version: APP_VERSION})}
      </Txt>
    </Screen>
  );
};

export default MoreScreen;
