import {useTranslation} from 'react-i18next';
import RadioList from '../components/RadioList';
import Screen from '../components/Screen';
import {LANGUAGE_NAMES} from '../I18n';
import BackBar from '../sections/BackBar';
import {useSettings} from '../stores/SettingsStore';

const choose = language => useSettings.setState({language});

const LanguageScreen = () => {
  const {t} = useTranslation();
  const chosen = useSettings(settings => settings.language);
  const options = [
    {id: 'system', title: t('language.system'), note: t('language.systemNote')},
    ...Object.entries(LANGUAGE_NAMES).map(([id, title]) => {
      const translated = t(`language.name.${id}`);
      return {id, title, note: translated !== title && translated};
    }),
  ];
  return (
    <Screen header={<BackBar title={t('language.title')} />}>
      <RadioList
        label={t('language.title')}
        options={options}
        chosen={chosen}
        onChoose={choose}
      />
    </Screen>
  );
};

export default LanguageScreen;
