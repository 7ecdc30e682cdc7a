import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import { CrashScreen } from "./common/components/CrashScreen";
import { FONT_ASSETS } from "./common/theme/fontAssets";
import { ServicesProvider } from "./context/ServicesProvider";
import { UiProvider } from "./context/UiProvider";
import { RootNavigator } from "./navigation/RootNavigator";
import { createAppServices, type AppServices } from "./services/createAppServices";
import type { AppDependencies } from "./services/dependencies";

type Startup = { services: AppServices } | { error: unknown };

type StartedAppProps = ComponentProps<typeof RootNavigator> & { services: AppServices };

async function startApp(dependencies: AppDependencies): Promise<Startup> {
  try {
    const [services] = await Promise.all([createAppServices(dependencies), loadFonts(FONT_ASSETS)]);
    return { services };
  } catch (error) {
    return { error };
  }
}

export function StartedApp({ services, initialState }: StartedAppProps): ReactNode {
  const preferences = useStore(services.preferences.store);
  return (
    <ServicesProvider services={services}>
      <UiProvider {...preferences}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigator initialState={initialState} />
        </ErrorBoundary>
      </UiProvider>
    </ServicesProvider>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [startup, setStartup] = useState<Startup | null>(null);

  useEffect(() => {
    if (startup) hideSplashScreen();
    else void startApp(dependencies).then(setStartup);
  }, [startup, dependencies]);

  if (!startup) return null;
  if ("services" in startup) return <StartedApp services={startup.services} />;
  return (
    <UiProvider>
      <CrashScreen error={startup.error} resetErrorBoundary={() => setStartup(null)} />
    </UiProvider>
  );
}
