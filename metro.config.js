const { getDefaultConfig } = require('expo/metro-config');

/** @type {import('expo/metro-config').MetroConfig} */
const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

// On the web, obscenity's ES entry imports a default that Metro does not give its CommonJS build.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name === 'obscenity' ? { ...context, isESMImport: false } : context, name, platform);

// An export writes the address into cached modules, and would reuse them after it changed.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
