import { use, useEffect, useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { CurrentDateContext, useDependencies } from '@/components/contexts';
import { selectCurrency, type CurrencyCode } from '@/domain/currency';
import { selectLanguage } from '@/domain/language';
import { createLocalization } from '@/i18n/createLocalization';
import { LocalizationContext } from '@/i18n/useLocalization';
import { getCurrentDate } from '@/services/getCurrentDate';
import type { Preferences } from '@/services/session/preferences';
import { layoutStyles } from '@/ui/layoutStyles';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/ui/theme';
import { ToastProvider } from '@/ui/ToastProvider';

interface AppearanceProviderProps {
  preferences?: Preferences;
  currencyCode?: CurrencyCode;
  children: ReactNode;
}

/** Provides the language, layout direction and theme. What is not given follows the device. */
export function AppearanceProvider({ preferences, currencyCode, children }: AppearanceProviderProps) {
  const { deviceLocale, clock, splashScreen } = useDependencies();
  // The startup error screen has no CurrentDateContext.
  const currentDate = use(CurrentDateContext) ?? getCurrentDate(clock);
  const systemScheme = useColorScheme();
  const { language, theme: themePreference = 'system' } = preferences ?? {};
  const theme =
    (themePreference === 'system' ? systemScheme : themePreference) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const localization = useMemo(
    () =>
      createLocalization({
        language: language ?? selectLanguage(deviceLocale.getLanguageCodes()),
        currencyCode: currencyCode ?? selectCurrency(deviceLocale.getCurrencyCodes()),
        region: deviceLocale.getRegionFormat(),
        currentDate,
      }),
    [currencyCode, currentDate, deviceLocale, language],
  );
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <LocalizationContext value={localization}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {/* The direction style switches to right-to-left at once; I18nManager would need a reload. */}
        <View
          testID="layoutRoot"
          style={[
            layoutStyles.fill,
            { direction: localization.direction, backgroundColor: theme.background },
          ]}
        >
          <ToastProvider>{children}</ToastProvider>
        </View>
      </ThemeContext>
    </LocalizationContext>
  );
}
