import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {splitEmail} from '@dewpost/rules';
import Chip from '../components/Chip';
import {useRoom} from '../components/useRoom';
import {useUnreadCount} from '../hooks/useInbox';
import {statusIn, useOverview} from '../hooks/useOverview';
import {activate, selectActive, useAddresses} from '../stores/AddressStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {useMotion} from '../Theme';
import {layout, SPACE} from '../Tokens';

const PEEK = 56;

/** The name alone, unless another address has the same one. */
const shortName = ({email}, held) => {
  const {localPart} = splitEmail(email);
  const twins = held.filter(
    other => splitEmail(other.email).localPart === localPart,
  );
  return twins.length > 1 ? email : localPart;
};

/** A chip for each address; `children` follow them. */
const AddressSwitcher = ({children}) => {
  const {t} = useTranslation();
  const {held, goneIds} = useAddresses();
  const activeId = useAddresses(selectActive).address_id;
  const overview = useOverview();
  const activeUnread = useUnreadCount();
  const isPremium = useIsPremium();
  const animated = useMotion();
  const strip = useRef(null);
  const {column} = useRoom();
  const [places, setPlaces] = useState({});

  // Far enough to show the whole active chip, and a little of the next.
  const {x = 0, width = 0} = places[activeId] ?? {};
  const offset = Math.max(0, Math.min(x, x + width + PEEK - column));
  useEffect(() => {
    strip.current?.scrollTo({x: offset, animated});
  }, [activeId, offset, animated]);

  if (!isPremium && held.length === 1) {
    return null;
  }

  const chipFor = address => {
    const id = address.address_id;
    const status = statusIn(overview, address);
    const count = id === activeId ? activeUnread : status?.unread;
    const spoken = [
      address.email,
      status?.read_only && t('address.readOnly'),
      count > 0 && t('inbox.unreadCount', {count}),
    ];
    return (
      <Chip
        key={id}
        role="tab"
        text={shortName(address, held)}
        label={spoken.filter(Boolean).join(', ')}
        icon={
          (goneIds.includes(id) && 'circleAlert') ||
          (status?.read_only && 'lock')
        }
        count={count}
        selected={id === activeId}
        onPress={() => activate(id)}
        onLayout={({nativeEvent}) =>
          setPlaces(known => ({...known, [id]: nativeEvent.layout}))
        }
      />
    );
  };

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[layout.row, styles.chips]}>
      <View role="tablist" aria-label={t('address.yours')} style={layout.row}>
        {held.map(chipFor)}
      </View>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -SPACE.lg},
  chips: {paddingHorizontal: SPACE.lg},
});

export default memo(AddressSwitcher);
