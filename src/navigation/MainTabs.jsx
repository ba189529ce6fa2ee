import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../design-system';
import { useExtensions } from '../extensions';
import { renderScreenLayout } from './renderScreenLayout';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  const tabs = useExtensions('tabs');
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      {tabs.map(({ key, title, icon, Component }) => (
        <Tab.Screen
          key={key}
          name={key}
          component={Component}
          options={{ title, tabBarIconName: icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
