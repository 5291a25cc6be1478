import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../Tokens';
import Card from './Card';
import Label from './Label';
import Txt from './Txt';

/** What stands where the record should, and how to mend it. */
const RecordMismatch = ({record: {found, hint, value}}) => {
  const {t} = useTranslation();
  return (
    <Card ground="background" style={styles.box}>
      <Label>{t('domain.record.foundInstead')}</Label>
      <Txt size="caption" font="mono" selectable>
        {found.join('\n')}
      </Txt>
      <Txt size="secondary">{t(`domain.hint.${hint}`, {value})}</Txt>
    </Card>
  );
};

const styles = StyleSheet.create({
  box: {
    gap: 6,
    marginVertical: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
  },
});

export default memo(RecordMismatch);
