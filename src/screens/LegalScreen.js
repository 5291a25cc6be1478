import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import Txt from '../components/Txt';
import BackBar from '../sections/BackBar';
import {layout} from '../Tokens';

const LegalScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {page} = route.params;
  const header = (
    <>
      <BackBar title={t('legal.title')} />
      <Segments
        titles={t('legal.page', {returnObjects: true})}
        chosen={page}
        onChoose={chosen => navigation.setParams({page: chosen})}
      />
    </>
  );
  return (
    <Screen header={header} backToTopOn={page}>
      <RowGroup>
        {Object.entries(t(`legal.text.${page}`, {returnObjects: true})).map(
          ([topic, {heading, body}]) => (
            <View key={topic} style={[layout.padded, layout.tight]}>
              <Txt font="semibold" role="heading">
                {heading}
              </Txt>
              <Txt size="secondary" tone="muted" selectable>
                {body}
              </Txt>
            </View>
          ),
        )}
      </RowGroup>
    </Screen>
  );
};

export default LegalScreen;
