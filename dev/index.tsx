import "@expo/metro-runtime";

import { App } from "@bendline/app/src/App";
import { createDeviceDependencies } from "@bendline/app/src/services/device/createDeviceDependencies";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { DEV_SERVER_PORT } from "./server/port";
import { createBrowserDevice } from "./standIns/createBrowserDevice";

/** The server runs on the host that serves the bundle. In a browser, `?server=` overrides that. */
function getServerUrl(): string {
  if (Platform.OS !== "web") {
    return `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${DEV_SERVER_PORT}`;
  }
  const explicitUrl = new URLSearchParams(location.search).get("server");
  return explicitUrl ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
}

const dependencies = {
  ...createDeviceDependencies(),
  ...(Platform.OS === "web" && { device: createBrowserDevice() }),
  defaultServerUrl: getServerUrl(),
};

function DevRoot(): ReactNode {
  return <App dependencies={dependencies} />;
}

registerRootComponent(DevRoot);
