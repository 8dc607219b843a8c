import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MyDaysScreen } from '../screens/attendance/myDays/MyDaysScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { TabParams } from './routes';
import { TabBar } from './tabBar/TabBar';
import { useBackgroundTasks } from './useBackgroundTasks';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useBackgroundTasks();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="MyDays" component={MyDaysScreen} />
    </Tabs.Navigator>
  );
}
