import {memo} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {SCRIM} from '../Palettes';
import {useMotion} from '../Theme';
import {layout, SPACE} from '../Tokens';
import Card from './Card';
import DoubleTapBlocker from './DoubleTapBlocker';
import Txt from './Txt';

/** A native modal, so that Android's back button closes it first. */
const Dialog = ({open, title, body, detail, onDismiss, children}) => (
  <Modal
    visible={open}
    aria-label={title}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    animationType={useMotion() ? 'fade' : 'none'}
    onRequestClose={onDismiss}>
    <View
      style={[layout.fill, layout.center, styles.scrim]}
      onAccessibilityEscape={onDismiss}>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Card style={styles.card}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[layout.stack, styles.content]}>
          <Txt size="heading" role="heading">
            {title}
          </Txt>
          {body && <Txt tone="muted">{body}</Txt>}
          {detail && (
            <Txt size="secondary" font="mono" numberOfLines={12}>
              {detail}
            </Txt>
          )}
          {children}
        </ScrollView>
      </Card>
      {open && <DoubleTapBlocker />}
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {padding: SPACE.xl, backgroundColor: SCRIM},
  card: {width: '100%', maxWidth: 380, maxHeight: '88%'},
  content: {padding: SPACE.xl, paddingBottom: SPACE.md},
});

export default memo(Dialog);
