// Draws the app's icon, splash and favicon: npm run icons -w @florin/mobile
import sharp from 'sharp';
import { MARK } from '../src/theme/mark';
import { PALETTES, PEARL } from '../src/theme/palette';

const { ink, ground } = PALETTES.light;
const { lavender, ice, cream, peach, pink } = PEARL;

const stops = [peach, cream, pink, lavender, ice].map(
  (color, at) => `<stop offset="${0.1 + at * 0.2}" stop-color="${color}"/>`,
);
const sign = (stroke: string, scale = 1) =>
  `<path d="${MARK.path}" transform="translate(24 24) scale(${scale}) translate(-24 -24)" fill="none" stroke="${stroke}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>`;
const pearl = `<linearGradient id="pearl" x1="0" y1="1" x2="1" y2="0">${stops.join('')}</linearGradient><rect width="48" height="48" fill="url(#pearl)"/>`;
const coin = (face: string, stroke: string) =>
  `<circle cx="24" cy="24" r="24" fill="${face}"/>${sign(stroke)}`;

const DRAWINGS = {
  icon: [1024, pearl + sign(ink)],
  // Android crops an adaptive icon to its middle two thirds.
  'icon-foreground': [1024, sign(ink, 0.66)],
  'icon-background': [1024, pearl],
  splash: [512, coin(ground, ink)],
  favicon: [64, coin(ink, ground)],
} as const;

for (const [name, [size, shapes]] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">${shapes}</svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
