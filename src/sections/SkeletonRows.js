import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../components/Card';
import {host} from '../services/Host';
import {useMotion, useTheme} from '../Theme';
import {SIZE, SPACE} from '../Tokens';

// Plain objects, because the skeleton reads each shape's size from its style.
const MAIL_ROW = {flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg};
const PLAIN_ROW = {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl};
const DISC = {
  width: SIZE.avatar,
  height: SIZE.avatar,
  borderRadius: SIZE.avatar / 2,
};
const LINES = {flex: 1, gap: 10};
const line = width => ({width, height: 12, borderRadius: 6});

const mailRow = (_, index) => (
  <View key={index} style={MAIL_ROW}>
    <View style={DISC} />
    <View style={LINES}>
      <View style={line('45%')} />
      <View style={line('70%')} />
      <View style={line('90%')} />
    </View>
  </View>
);

const plainRow = (_, index) => (
  <View key={index} style={PLAIN_ROW}>
    <View style={line(index % 2 ? '45%' : '60%')} />
  </View>
);

/** Stands in for rows of mail or, if `plain`, for rows of one line. */
const SkeletonRows = ({count, plain}) => {
  const {t} = useTranslation();
  const {border, background} = useTheme();
  return (
    <Card accessible role="progressbar" aria-label={t('status.loading')}>
      <host.Skeleton
        color={border}
        highlight={background}
        animated={useMotion()}>
        {Array.from({length: count}, plain ? plainRow : mailRow)}
      </host.Skeleton>
    </Card>
  );
};

export default memo(SkeletonRows);
