import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { getRandomBytes } from "expo-crypto";
import { AppState } from "react-native";
import { v4 as createUuid } from "uuid";

import type { AppDependencies } from "../dependencies";
import { createDeviceServices } from "./createDeviceServices";
import { openDeviceConnection } from "./sqlite";
import { systemClock } from "./systemClock";

/** NetInfo also reports details such as signal strength, which need no reconnection. */
function subscribeToNetworkChange(listener: () => void): () => void {
  let previousNetwork: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}/${isConnected}`;
    if (previousNetwork !== undefined && network !== previousNetwork) listener();
    previousNetwork = network;
  });
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export function createDeviceDependencies(): AppDependencies {
  // By default NetInfo probes a Google address. Only the shop's server matters here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    openConnection: openDeviceConnection,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
    generateId: () => createUuid({ random: getRandomBytes(16) }),
    clock: systemClock,
    httpAdapter: axios.getAdapter("xhr"),
    createWebSocket: (url) => new WebSocket(url),
    subscribeToNetworkChange,
    subscribeToForeground,
    device: createDeviceServices(),
  };
}
