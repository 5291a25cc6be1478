import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {linkHost, linkKind} from '@dewpost/rules';
import {useTheme} from '../Theme';
import {layout, RADIUS, SIZE, SPACE} from '../Tokens';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

/** A mail's main link. Its host is never cut short, since the end is what counts. */
const LinkButton = ({url, purpose, onOpen, style}) => {
  const {t} = useTranslation();
  const backgroundColor = useTheme().accentSoft;
  return (
    <Tap
      role="link"
      onPress={() => onOpen(url)}
      style={[layout.row, styles.button, {backgroundColor}, style]}>
      <View style={layout.shrink}>
        <Txt font="semibold" tone="accent">
          {t(`link.purpose.${purpose ?? 'unknown'}`)}
        </Txt>
        <Txt size="caption" tone="muted">
          {linkKind(url) === 'web'
            ? linkHost(url)
            : t('link.app', {scheme: url.split(':', 1)[0]})}
        </Txt>
      </View>
      <Icon name="externalLink" size={18} tone="accent" />
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});

export default memo(LinkButton);
