import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {displayDomain, domainZone} from '@dewpost/rules';
import Banner from '../components/Banner';
import RecordCard from '../components/RecordCard';
import Step from '../components/Step';
import {copyText} from '../services/Clipboard';

const DomainSteps = ({domain: {name, records, checked_at}}) => {
  const {t} = useTranslation();
  const cards = records.map(record => (
    <RecordCard
      key={record.type}
      record={record}
      checked={Boolean(checked_at)}
      onCopy={copyText}
    />
  ));
  if (checked_at && records.every(record => record.ok)) {
    return cards;
  }
  const {zone, host} = domainZone(name);
  const words = {zone: displayDomain(zone), host};
  return (
    <>
      <Step number={1} text={t('domain.step.open', words)} />
      <Step number={2} text={t('domain.step.create')} />
      {cards}
      <Banner
        icon="info"
        tone="text"
        title={t('domain.hostTitle')}
        body={t('domain.hostBody', words)}
        actions={[
          {label: t('domain.copyHost', words), onPress: () => copyText(host)},
        ]}
      />
      <Step number={3} text={t('domain.step.verify')} />
    </>
  );
};

export default memo(DomainSteps);
