// Expo's dev server calls Promise.withResolvers, which Node has only from version 22.
require("core-js/es/promise/with-resolvers");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
