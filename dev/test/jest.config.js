module.exports = {
  testTimeout: 60_000,
  transform: {
    "\\.ts$": ["babel-jest", { configFile: require.resolve("@bendline/app/babel.config.js") }],
  },
};
