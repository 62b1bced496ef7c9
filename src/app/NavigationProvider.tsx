import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { useTheme } from '@/ui/theme';

export function NavigationProvider({ children }: { children: ReactNode }) {
  const { isDark, background } = useTheme();
  const { t, direction } = useLocalization();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {children}
    </NavigationContainer>
  );
}
