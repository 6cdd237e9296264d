const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// TypeBox's ES module declares its own `Object`, which breaks the exports that Metro writes for it.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name.startsWith('@sinclair/typebox') ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  // NativeWind's rem is 14 on a phone and 16 on the web.
  inlineRem: 16,
});
