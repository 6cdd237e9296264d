const { PALETTES } = require('./src/theme/palette');
const { FONTS } = require('./src/theme/fonts');

const tokens = Object.keys(PALETTES.light).map(name => [name, `var(--${name})`]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Each weight is its own font file, so `font-bold` names a family.
    fontWeight: false,
    // React Native for Web resets its own elements.
    preflight: false,
  },
  // Otherwise every element declares some fifty variables, and is slow to style.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(tokens) },
    fontFamily: { medium: [FONTS.medium], bold: [FONTS.bold] },
    extend: {
      borderColor: { DEFAULT: 'var(--rule)' },
      maxWidth: { phone: '430px', desk: '1120px' },
    },
  },
};
