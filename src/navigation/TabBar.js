import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import TabButton from '../components/TabButton';
import {useUnreadCount} from '../hooks/useInbox';
import {host} from '../services/Host';
import {useEntitlement} from '../stores/EntitlementStore';
import {useTheme} from '../Theme';
import {SIZE} from '../Tokens';

const ICONS = {Home: 'atSign', Inbox: 'inbox', More: 'ellipsis'};

// VoiceOver knows tabs only by the bar that they are in.
const BAR_ROLE = Platform.select({ios: 'tabbar', default: 'tablist'});

const TabBar = ({state: {routes, index}, navigation, insets}) => {
  const {t} = useTranslation();
  const {surface, border} = useTheme();
  const unread = useUnreadCount() ?? 0;
  const isFree = useEntitlement(
    entitlement => entitlement.is_premium === false,
  );
  const current = routes[index].name;

  const buttonFor = ({name}) => {
    const title = t(`tab.${name}`);
    const count = name === 'Inbox' ? unread : 0;
    return (
      <TabButton
        key={name}
        title={title}
        label={
          count > 0 ? `${title}, ${t('inbox.unreadCount', {count})}` : title
        }
        icon={ICONS[name]}
        count={count}
        selected={name === current}
        onPress={() => navigation.navigate(name)}
      />
    );
  };

  return (
    <>
      {host.AdSlot && isFree && current !== 'More' && (
        <View style={[styles.edge, {borderColor: border}]}>
          <host.AdSlot />
        </View>
      )}
      <View
        style={[
          styles.edge,
          {
            backgroundColor: surface,
            borderColor: border,
            paddingBottom: insets.bottom,
          },
        ]}>
        <View accessibilityRole={BAR_ROLE} style={styles.tabs}>
          {routes.map(buttonFor)}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  edge: {borderTopWidth: SIZE.hairline},
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.column,
  },
});

export default TabBar;
