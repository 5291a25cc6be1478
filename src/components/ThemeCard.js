import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PALETTES} from '../Palettes';
import {layout, SPACE} from '../Tokens';
import ChoiceCard from './ChoiceCard';
import PalettePreview from './PalettePreview';
import RadioMark from './RadioMark';
import Txt from './Txt';

const ThemeCard = ({theme, checked, onChoose}) => {
  const {t} = useTranslation();
  const palettes = theme === 'system' ? ['light', 'dark'] : [theme];
  return (
    <ChoiceCard checked={checked} onPress={() => onChoose(theme)}>
      <View style={styles.previews}>
        {palettes.map(name => (
          <PalettePreview key={name} palette={PALETTES[name]} />
        ))}
      </View>
      <View style={[layout.spread, styles.caption]}>
        <Txt font="medium">{t(`theme.name.${theme}`)}</Txt>
        <RadioMark checked={checked} />
      </View>
    </ChoiceCard>
  );
};

const styles = StyleSheet.create({
  previews: {flexDirection: 'row'},
  caption: {padding: SPACE.md},
});

export default memo(ThemeCard);
