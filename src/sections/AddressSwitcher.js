import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useRoom} from '../components/useRoom';
import {selectActive, useAddresses} from '../stores/AddressStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {useMotion} from '../Theme';
import {layout, SPACE} from '../Tokens';
import AddressChip from './AddressChip';

const PEEK = 56;

/** A chip for each address; `children` follow them. */
const AddressSwitcher = ({children}) => {
  const {t} = useTranslation();
  const held = useAddresses(state => state.held);
  const activeId = useAddresses(selectActive).address_id;
  const isPremium = useIsPremium();
  const animated = useMotion();
  const strip = useRef(null);
  const {column} = useRoom();
  const [chipLayouts, setChipLayouts] = useState({});

  // Far enough to show the whole active chip, and a little of the next.
  const {x = 0, width = 0} = chipLayouts[activeId] ?? {};
  const offset = Math.max(0, Math.min(x, x + width + PEEK - column));
  useEffect(() => {
    strip.current?.scrollTo({x: offset, animated});
  }, [activeId, offset, animated]);

  if (!isPremium && held.length === 1) {
    return null;
  }

  const renderChip = address => (
    <AddressChip
      key={address.address_id}
      address={address}
      selected={address.address_id === activeId}
      onLayout={({nativeEvent}) =>
        setChipLayouts(layouts => ({
          ...layouts,
          [address.address_id]: nativeEvent.layout,
        }))
      }
    />
  );

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[layout.row, styles.chips]}>
      <View role="tablist" aria-label={t('address.yours')} style={layout.row}>
        {held.map(renderChip)}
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
