/** Florin's mark, a florin sign, as strokes on a 48 by 48 grid. The app's icon is drawn from it. */
export const MARK = {
  path: 'M32.5 12.6c-4.4-1.8-6.6.6-7.3 4.6l-2.4 13.6c-.7 4-2.9 6.4-7.3 4.6M18 22.5h12.5',
  strokeWidth: 3.4,
};
