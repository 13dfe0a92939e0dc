import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import { screenLayout } from './screenLayout';
import { tabRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function Tabs() {
  return (
    <Navigator
      screenLayout={screenLayout}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabRoutes.map(route => (
        <Screen key={route.name} {...route} />
      ))}
    </Navigator>
  );
}
