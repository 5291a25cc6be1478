import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Screen from '../components/Screen';
import ThemeCard from '../components/ThemeCard';
import {THEMES} from '../Palettes';
import BackBar from '../sections/BackBar';
import {useSettings} from '../stores/SettingsStore';
import {layout} from '../Tokens';

const choose = theme => useSettings.setState({theme});

const ThemeScreen = () => {
  const {t} = useTranslation();
  const chosen = useSettings(settings => settings.theme);
  return (
    <Screen header={<BackBar title={t('theme.title')} />}>
      <View role="radiogroup" aria-label={t('theme.title')} style={layout.wrap}>
        {THEMES.map(theme => (
          <ThemeCard
            key={theme}
            theme={theme}
            checked={theme === chosen}
            onChoose={choose}
          />
        ))}
      </View>
    </Screen>
  );
};

export default ThemeScreen;
