import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import { tabRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function Tabs() {
  return (
    <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabRoutes.map(route => (
        <Screen key={route.name} {...route} />
      ))}
    </Navigator>
  );
}
