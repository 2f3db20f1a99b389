import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useUser} from '../hooks/useAccount';
import EventsScreen from '../screens/events/EventsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SignScreen from '../screens/sign/SignScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

export default function TabNavigator() {
  const user = useUser();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {user && <Tab.Screen name="Events" component={EventsScreen} />}
      <Tab.Screen name="Sign" component={SignScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
