import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import type { Routes, ScreenComponents } from '@/components/navigation/Routes';
import { ScreenFocusContext } from '@/components/navigation/ScreenFocusContext';

const Stack = createNativeStackNavigator();

function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

interface StackNavigatorProps {
  initialRouteName: keyof Routes;
  screenGroups: readonly ScreenComponents[];
  /** A change removes every open screen. */
  navigationKey?: string;
}

export function StackNavigator({ initialRouteName, screenGroups, navigationKey }: StackNavigatorProps) {
  // ScreenComponents has already checked each component against its route's parameters.
  const screens = screenGroups.flatMap((group) => Object.entries(group as Record<string, ComponentType>));
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
    >
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} navigationKey={navigationKey} />
      ))}
    </Stack.Navigator>
  );
}
