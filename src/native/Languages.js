import {getLocales} from 'react-native-localize';

export const languages = () => getLocales().map(locale => locale.languageTag);
