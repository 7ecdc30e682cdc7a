const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const [nodeModulesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const sharedConfig = {
  // uuid ships ES modules only.
  transformIgnorePatterns: [
    nodeModulesPattern.replace("(?!(", "(?!(uuid|"),
    ...otherIgnorePatterns,
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver.js",
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setupNativeModules.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      sandboxInjectedGlobals: ["Math"],
    },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
