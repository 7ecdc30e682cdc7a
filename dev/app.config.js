const { expo: appConfig } = require("@bendline/app/app.json");

module.exports = {
  ...appConfig,
  slug: "bendline-dev",
  platforms: [...appConfig.platforms, "web"],
  // The icons and plugins apply only to a native build, and their paths are relative to app/.
  icon: undefined,
  android: { ...appConfig.android, adaptiveIcon: undefined },
  plugins: [],
  web: { favicon: "../app/assets/icon.png" },
};
