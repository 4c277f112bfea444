const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

/** @type {import('expo/metro-config').MetroConfig} */
const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

// On the web, obscenity's ES entry imports a default that Metro does not give its CommonJS build.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name === 'obscenity' ? { ...context, isESMImport: false } : context, name, platform);

// An export writes the build settings and the app's version into cached modules, and would reuse them after a change.
const buildSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion += JSON.stringify([version, buildSettings.sort()]);

module.exports = config;
