import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { Portal, useTheme } from "react-native-paper";

import { KeypadProvider } from "../common/fields/KeypadProvider";
import type { RootStackParamList } from "../common/routes";
import { TRANSITION_MS } from "../common/theme/metrics";
import { createNavigationTheme, type AppTheme } from "../common/theme/themes";
import { useSession } from "../context/useSession";
import { RequestAccountScreen } from "../features/Auth/screens/RequestAccountScreen";
import { RequestStatusScreen } from "../features/Auth/screens/RequestStatusScreen";
import { ResetPasswordScreen } from "../features/Auth/screens/ResetPasswordScreen";
import { SignInScreen } from "../features/Auth/screens/SignInScreen";
import { MembersScreen } from "../features/Members/screens/MembersScreen";
import { PartsScreen } from "../features/Parts/screens/PartsScreen";
import { SettingsScreen } from "../features/Settings/screens/SettingsScreen";
import { SetupScreen } from "../features/Setup/screens/SetupScreen";
import { SyncScreen } from "../features/Sync/screens/SyncScreen";
import type { SessionState } from "../services/session/sessionState";
import { PartLoader } from "./PartLoader";

const Stack = createNativeStackNavigator<RootStackParamList>();

type Props = Pick<ComponentProps<typeof NavigationContainer>, "initialState">;

/** Gives each screen its own keypad and dialog layer. */
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeypadProvider>
      <Portal.Host>{children}</Portal.Host>
    </KeypadProvider>
  );
}

function renderScreens({ status, me }: SessionState): ReactNode {
  switch (status) {
    case "signedOut":
    case "unregistered":
      return (
        <Stack.Group navigationKey={status}>
          {status === "signedOut" && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            </>
          )}
          <Stack.Screen name="RequestAccount" component={RequestAccountScreen} />
        </Stack.Group>
      );
    case "pending":
    case "rejected":
    case "removed":
      return (
        <Stack.Group navigationKey={status}>
          <Stack.Screen name="RequestStatus" component={RequestStatusScreen} />
          <Stack.Screen name="RequestAccount" component={RequestAccountScreen} />
        </Stack.Group>
      );
    case "approved":
      return (
        <>
          <Stack.Screen name="Parts" component={PartsScreen} />
          {/* The back swipe would compete with drags on the drawings. */}
          <Stack.Screen name="Part" component={PartLoader} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Setup" component={SetupScreen} />
          {me?.role === "admin" && <Stack.Screen name="Members" component={MembersScreen} />}
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
        </>
      );
  }
}

export function RootNavigator({ initialState }: Props): ReactNode {
  const session = useSession();
  const theme = useTheme<AppTheme>();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: "fade", animationDuration: TRANSITION_MS }}
      >
        {renderScreens(session)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
