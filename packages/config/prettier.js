import { fileURLToPath } from 'node:url';

export default {
  printWidth: 100,
  singleQuote: true,
  arrowParens: 'avoid',
  overrides: [
    {
      files: 'apps/mobile/**/*.tsx',
      options: {
        plugins: ['prettier-plugin-tailwindcss'],
        tailwindConfig: fileURLToPath(
          new URL('../../apps/mobile/tailwind.config.js', import.meta.url),
        ),
      },
    },
  ],
};
