import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const FILES = {
  medium: '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
  bold: '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
  mediumFallback: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  boldFallback: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
};

export type Face = keyof typeof FILES;

const loaded: Partial<Record<Face, Buffer>> = {};

export const fontFile = (face: Face) =>
  (loaded[face] ??= readFileSync(createRequire(import.meta.url).resolve(FILES[face])));
