import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { SnackbarProvider } from "../common/components/SnackbarProvider";
import { createI18n } from "../common/i18n/createI18n";
import { LayoutProvider } from "../common/layout/LayoutProvider";
import { createAppTheme } from "../common/theme/themes";
import { UnitsProvider } from "../common/units/UnitsProvider";
import type { Preferences } from "../services/preferenceService";

type Props = PropsWithChildren<Partial<Preferences>>;

/** Provides what every component needs: text, theme, layout, units, gestures and the keyboard. */
export function UiProvider({
  themeMode = "automatic",
  lengthUnit = "mm",
  children,
}: Props): ReactNode {
  const [i18n] = useState(createI18n);
  const [{ decimalSeparator }] = useLocales();
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isDark = (themeMode === "automatic" ? systemScheme : themeMode) === "dark";
  const theme = useMemo(() => createAppTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.palette.background);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <LayoutProvider>
              <UnitsProvider
                lengthUnit={lengthUnit}
                decimalSign={decimalSeparator === "," ? "," : "."}
              >
                <PaperProvider theme={theme}>
                  <StatusBar style={isDark ? "light" : "dark"} />
                  <SnackbarProvider>{children}</SnackbarProvider>
                </PaperProvider>
              </UnitsProvider>
            </LayoutProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
