import { useSession } from '@/components/contexts';
import { CreateBusinessScreen } from '@/features/onboarding/CreateBusinessScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';

import { FEATURE_SCREENS } from './featureScreens';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const { business, role } = useSession();
  const entryScreens = business
    ? { Tabs: TabNavigator }
    : { Welcome: WelcomeScreen, CreateBusiness: CreateBusinessScreen };
  return (
    <StackNavigator
      initialRouteName={business ? 'Tabs' : 'Welcome'}
      screenGroups={[entryScreens, ...FEATURE_SCREENS.map((feature) => feature.aboveTabs)]}
      // A screen that the owner left open must not survive a switch to the staff role.
      navigationKey={business ? `${business.id}:${role}` : 'onboarding'}
    />
  );
}
