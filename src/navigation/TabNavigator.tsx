import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { TabParams } from './routes';
import { useBackgroundTasks } from './useBackgroundTasks';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useBackgroundTasks();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
    </Tabs.Navigator>
  );
}
