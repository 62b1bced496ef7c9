import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_NAMES, type TabRoutes } from '@/components/navigation/Routes';

import { BusinessEffects } from './BusinessEffects';
import { FEATURE_SCREENS } from './featureScreens';
import { StackNavigator } from './StackNavigator';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const SCREEN_GROUPS = FEATURE_SCREENS.map((feature) => feature.insideTabs);

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TAB_NAMES.map((tabName) => (
          <Tabs.Screen key={tabName} name={`${tabName}Tab`}>
            {() => <StackNavigator initialRouteName={tabName} screenGroups={SCREEN_GROUPS} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <BusinessEffects />
    </>
  );
}
