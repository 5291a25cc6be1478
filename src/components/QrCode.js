import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {INK, PAPER} from '../Palettes';
import {RADIUS, SPACE} from '../Tokens';

const QrCode = ({text, label}) => (
  <View accessible role="img" aria-label={label} style={styles.paper}>
    <QRCode value={text} size={192} color={INK} backgroundColor={PAPER} />
  </View>
);

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: SPACE.xl,
    borderRadius: RADIUS.button,
    backgroundColor: PAPER,
  },
});

export default memo(QrCode);
