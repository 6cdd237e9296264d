const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  // NativeWind's rem is 14 on a phone and 16 on the web.
  inlineRem: 16,
});
