/** The app's light palette, for what is printed or opened in a browser. */
export const COLORS = {
  ink: '#000000',
  ground: '#FFFFFF',
  muted: '#716F78',
  accent: '#0AAFFF',
  chip: '#F5F5F5',
  rule: '#E4E4E8',
  positive: '#018306',
  positiveTint: '#F0FAF0',
  warning: '#8A5A00',
  warningTint: '#FFF8E8',
  negative: '#E3000D',
  negativeTint: '#FFF5F5',
};

export type ColorName = keyof typeof COLORS;

/** Florin's mark, as strokes on a 48 by 48 grid. */
export const MARK = {
  path: 'M32.5 12.6c-4.4-1.8-6.6.6-7.3 4.6l-2.4 13.6c-.7 4-2.9 6.4-7.3 4.6M18 22.5h12.5',
  strokeWidth: 3.4,
};
