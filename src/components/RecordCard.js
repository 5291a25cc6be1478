import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import Card from './Card';
import CopyField from './CopyField';
import Note from './Note';
import RecordMismatch from './RecordMismatch';
import Txt from './Txt';

const FIELDS = ['host', 'value', 'priority'];
const MARKS = {
  found: {icon: 'circleCheck', tone: 'success'},
  missing: {icon: 'clock', tone: 'warning'},
  wrong: {icon: 'circleAlert', tone: 'danger'},
};

// Without a hint, what was found has nothing to do with us: SPF, for one.
const stateOf = ({ok, hint}) => (ok && 'found') || (hint ? 'wrong' : 'missing');

const RecordCard = ({record, checked, onCopy}) => {
  const {t} = useTranslation();
  const {type} = record;
  const state = checked && stateOf(record);
  return (
    <Card testID={`record-${type}`} style={styles.card}>
      <View style={layout.spread}>
        <Txt font="semibold" role="heading">
          {t('domain.record.title', {type})}
        </Txt>
        {state && (
          <Note
            font="semibold"
            text={t(`domain.record.state.${state}`)}
            {...MARKS[state]}
          />
        )}
      </View>
      {FIELDS.filter(field => field in record).map(field => {
        const name = t(`domain.record.field.${field}`);
        return (
          <CopyField
            key={field}
            name={name}
            value={String(record[field])}
            copyLabel={t('domain.record.copy', {type, field: name})}
            onCopy={onCopy}
          />
        );
      })}
      {state === 'wrong' && <RecordMismatch record={record} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});

export default memo(RecordCard);
