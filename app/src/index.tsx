import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { App } from "./App";
import { createDeviceDependencies } from "./services/device/createDeviceDependencies";

const dependencies = createDeviceDependencies();

function Root(): ReactNode {
  return <App dependencies={dependencies} />;
}

void preventAutoHideAsync();
registerRootComponent(Root);
