module.exports = {
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  transform: {
    "\\.ts$": [
      "babel-jest",
      {
        presets: [
          ["@babel/preset-env", { targets: { node: "current" } }],
          "@babel/preset-typescript",
        ],
      },
    ],
  },
  // A global lookup through Jest's sandbox is slow, and the geometry calls Math in its inner loops.
  sandboxInjectedGlobals: ["Math"],
};
