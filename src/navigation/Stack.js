import {useMemo, useState} from 'react';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import AddDomainScreen from '../screens/AddDomainScreen';
import AttachmentsScreen from '../screens/AttachmentsScreen';
import CustomAddressScreen from '../screens/CustomAddressScreen';
import DetailsScreen from '../screens/DetailsScreen';
import DomainScreen from '../screens/DomainScreen';
import DomainsScreen from '../screens/DomainsScreen';
import FaqScreen from '../screens/FaqScreen';
import FeedbackScreen from '../screens/FeedbackScreen';
import LanguageScreen from '../screens/LanguageScreen';
import LegalScreen from '../screens/LegalScreen';
import MessageScreen from '../screens/MessageScreen';
import PremiumScreen from '../screens/PremiumScreen';
import ThemeScreen from '../screens/ThemeScreen';
import Upkeep from '../sections/Upkeep';
import {navigationRef} from '../services/Navigator';
import {useMotion, useTheme} from '../Theme';
import Tabs from './Tabs';

const {Navigator, Screen} = createNativeStackNavigator();

const navigationTheme = ({
  dark,
  accent,
  background,
  surface,
  text,
  border,
}) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: accent,
    notification: accent,
    card: surface,
    background,
    text,
    border,
  },
});

const Stack = () => {
  const palette = useTheme();
  const animation = useMotion() ? 'default' : 'none';
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useMemo(() => navigationTheme(palette), [palette])}
      documentTitle={{enabled: false}}
      onReady={() => setReady(true)}>
      <Navigator screenOptions={{headerShown: false, animation}}>
        <Screen name="Tabs" component={Tabs} />
        <Screen name="Message" component={MessageScreen} />
        <Screen name="Details" component={DetailsScreen} />
        <Screen name="Attachments" component={AttachmentsScreen} />
        <Screen name="CustomAddress" component={CustomAddressScreen} />
        <Screen name="Premium" component={PremiumScreen} />
        <Screen name="Domains" component={DomainsScreen} />
        <Screen name="AddDomain" component={AddDomainScreen} />
        <Screen name="Domain" component={DomainScreen} />
        <Screen name="Theme" component={ThemeScreen} />
        <Screen name="Language" component={LanguageScreen} />
        <Screen name="Faq" component={FaqScreen} />
        <Screen name="Feedback" component={FeedbackScreen} />
        <Screen name="Legal" component={LegalScreen} />
      </Navigator>
      {ready && <Upkeep />}
    </NavigationContainer>
  );
};

export default Stack;
