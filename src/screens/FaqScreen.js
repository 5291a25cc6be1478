import {useTranslation} from 'react-i18next';
import Question from '../components/Question';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import BackBar from '../sections/BackBar';

const FaqScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<BackBar title={t('faq.title')} />}>
      <RowGroup>
        {Object.entries(t('faq.entries', {returnObjects: true})).map(
          ([topic, entry]) => (
            <Question key={topic} {...entry} />
          ),
        )}
      </RowGroup>
    </Screen>
  );
};

export default FaqScreen;
