import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Txt from './Txt';

const TONES = {
  pending: 'warning',
  verified: 'success',
  failed: 'danger',
  suspended: 'danger',
};

const StatusBadge = ({status}) => {
  const {t} = useTranslation();
  return (
    <Card style={styles.badge}>
      <Txt
        size="caption"
        font="semibold"
        tone={TONES[status]}
        maxFontSizeMultiplier={1.3}>
        {t(`domain.status.${status}`)}
      </Txt>
    </Card>
  );
};

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 10, paddingVertical: 3},
});

export default memo(StatusBadge);
