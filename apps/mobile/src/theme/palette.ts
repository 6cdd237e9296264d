const light = {
  ground: '#FFFFFF',
  ink: '#000000',
  muted: '#716F78',
  /** For fills, chart lines and dots. Text takes `link`, which has the contrast. */
  accent: '#0AAFFF',
  link: '#0074AC',
  positive: '#018306',
  negative: '#E3000D',
  warning: '#8A5A00',
  'link-tint': '#F0F9FF',
  'positive-tint': '#F0FAF0',
  'negative-tint': '#FFF5F5',
  'warning-tint': '#FFF8E8',
  chip: '#F5F5F5',
  rule: '#EEEFF1',
  outline: '#D9D9DE',
  bar: '#F7F7F7',
  charcoal: '#262626',
  scrim: '#00000066',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ground: '#000000',
  ink: '#FFFFFF',
  muted: '#A09EA8',
  accent: '#0AAFFF',
  link: '#4CC4FF',
  positive: '#45D34B',
  negative: '#FF6B6B',
  warning: '#F2B93B',
  'link-tint': '#06202D',
  'positive-tint': '#0A230C',
  'negative-tint': '#2E0D0F',
  'warning-tint': '#2A1F06',
  chip: '#1A1A1C',
  rule: '#1F1F22',
  outline: '#3A3A3F',
  bar: '#111112',
  charcoal: '#333336',
  scrim: '#262626B3',
};

/** The balance card's pastel face, which is the same by day and by night. */
const pearl: Palette = { ...light, muted: '#5B5A62', positive: '#017505', negative: '#C90D00' };

export const PALETTES = { light, dark, pearl };
export type Scheme = keyof typeof PALETTES;

export const PEARL = {
  face: '#F7F7F9',
  shine: '#FFFFFF',
  lavender: '#E2DCFF',
  ice: '#DAF3FC',
  cream: '#FFFAE6',
  peach: '#FFE6D8',
  pink: '#FFDDEB',
  stripFrom: '#262626',
  stripTo: '#414141',
};
