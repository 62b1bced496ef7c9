import { useFonts } from 'expo-font';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext } from '@/components/contexts';
import { CartProvider } from '@/features/sell/cart/CartProvider';
import type { AppDependencies } from '@/platform/AppDependencies';
import { FONT_ASSETS } from '@/ui/typography';

import { NavigationProvider } from './NavigationProvider';
import { QueryProvider } from './QueryProvider';
import { RenderErrorScreen } from './RenderErrorScreen';
import { RootNavigator } from './RootNavigator';
import { ServicesProvider } from './ServicesProvider';
import { SessionProvider } from './SessionProvider';

interface AppProps {
  dependencies: AppDependencies;
  /** Wraps the navigator, inside every provider. */
  Layout?: ComponentType<{ children: ReactNode }>;
}

export function App({ dependencies, Layout = Fragment }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app continues with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <DependenciesContext value={dependencies}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider>
            <QueryProvider>
              <SessionProvider>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <NavigationProvider>
                    <Layout>
                      <CartProvider>
                        <RootNavigator />
                      </CartProvider>
                    </Layout>
                  </NavigationProvider>
                </ErrorBoundary>
              </SessionProvider>
            </QueryProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </DependenciesContext>
  );
}
