import type { ConfigContext, ExpoConfig } from "expo/config";

/** `BENDLINE_ALLOW_HTTP=true` lets a release build reach a server without HTTPS on a shop LAN. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isHttpAllowed = process.env.BENDLINE_ALLOW_HTTP === "true";
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        NSAppTransportSecurity: isHttpAllowed
          ? { NSAllowsArbitraryLoads: true }
          : { NSAllowsLocalNetworking: true },
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      ["expo-build-properties", { android: { usesCleartextTraffic: isHttpAllowed } }],
    ],
  };
}
