import { useNavigationState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type PropsWithChildren, type ReactNode } from "react";

import type { PartStackParamList, RootScreenProps } from "../common/routes";
import { TRANSITION_MS } from "../common/theme/metrics";
import { useOpenPart } from "../context/part/OpenPartProvider";
import { AdjustScreen } from "../features/Adjust/screens/AdjustScreen";
import { ProgramScreen } from "../features/Program/screens/ProgramScreen";
import { RunScreen } from "../features/Program/screens/RunScreen";
import { SequenceScreen } from "../features/Sequence/screens/SequenceScreen";
import { SimulateScreen } from "../features/Simulate/screens/SimulateScreen";
import { SizeScreen } from "../features/Size/screens/SizeScreen";
import { SketchScreen } from "../features/Sketch/screens/SketchScreen";
import { PartHeader } from "./PartHeader";
import { findInitialStep } from "./partSteps";
import { PartSyncNotice } from "./PartSyncNotice";
import { StepGuard } from "./StepGuard";

const Stack = createNativeStackNavigator<PartStackParamList>();

type Props = Pick<RootScreenProps<"Part">, "navigation">;

/** Unmounts the steps below the top one, which would otherwise redraw on every edit. */
function TopRouteOnly({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const isTopRoute = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return isTopRoute ? children : null;
}

export function PartNavigator({ navigation: rootNavigation }: Props): ReactNode {
  const [initialStep] = useState(findInitialStep(useOpenPart()));

  function closePart(): void {
    rootNavigation.popTo("Parts");
  }

  return (
    <Stack.Navigator
      initialRouteName={initialStep}
      screenOptions={{
        headerShown: false,
        gestureEnabled: false,
        animation: "fade",
        animationDuration: TRANSITION_MS,
      }}
      layout={({ state, navigation, children }) => {
        const { name } = state.routes[state.index];
        return (
          <>
            {name !== "Run" && (
              <>
                <PartHeader currentStep={name} navigation={navigation} onClose={closePart} />
                <PartSyncNotice
                  onReview={(recordId) => rootNavigation.navigate("Sync", { recordId })}
                />
              </>
            )}
            {children}
          </>
        );
      }}
      screenLayout={({ route, navigation, children }) => (
        <TopRouteOnly routeKey={route.key}>
          <StepGuard
            route={route.name}
            onOpenStep={(step) => navigation.popTo(step)}
            onClose={closePart}
          >
            {children}
          </StepGuard>
        </TopRouteOnly>
      )}
    >
      <Stack.Screen name="Sketch" component={SketchScreen} />
      <Stack.Screen name="Size" component={SizeScreen} />
      <Stack.Screen name="Adjust" component={AdjustScreen} />
      <Stack.Screen name="Sequence" component={SequenceScreen} />
      <Stack.Screen name="Simulate" component={SimulateScreen} />
      <Stack.Screen name="Program" component={ProgramScreen} />
      <Stack.Screen name="Run" component={RunScreen} />
    </Stack.Navigator>
  );
}
