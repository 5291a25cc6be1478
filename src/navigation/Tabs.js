import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import HomeScreen from '../screens/HomeScreen';
import InboxScreen from '../screens/InboxScreen';
import MoreScreen from '../screens/MoreScreen';
import TabBar from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Screen name="Home" component={HomeScreen} />
    <Screen name="Inbox" component={InboxScreen} />
    <Screen name="More" component={MoreScreen} />
  </Navigator>
);

export default Tabs;
