import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Fact from '../components/Fact';
import RowGroup from '../components/RowGroup';
import {formatDayAndTime, formatSize} from '../Format';

const MessageFacts = ({
  message: {to, from, received_at, size_bytes, headers},
}) => {
  const {t} = useTranslation();
  return (
    <>
      <RowGroup>
        <Fact name={t('details.to')} value={to} />
        <Fact name={t('details.from')} value={from || t('message.noSender')} />
        <Fact
          name={t('details.received')}
          font="regular"
          value={formatDayAndTime(received_at)}
        />
        <Fact
          name={t('details.size')}
          font="regular"
          value={formatSize(size_bytes)}
        />
      </RowGroup>
      {headers.length > 0 && (
        <RowGroup>
          {headers.map(({name, value}, index) => (
            <Fact key={index} name={name} value={value} />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default memo(MessageFacts);
