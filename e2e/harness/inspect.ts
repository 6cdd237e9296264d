// These functions run inside the page, so they cannot use imports or each other.

/**
 * Finds text that is off screen or in the wrong font, untranslated keys, a word or a coin's code that
 * breaks across lines, a placeholder that is cut off and small tap targets.
 */
export function findVisualDefects() {
  const RAW = /\{\{|\bundefined\b|\bNaN\b|\[object |^[a-z]+(_[a-z]+)+$|^[a-z]\w*([.:]\w+)+$/;
  const ADDRESS = /\.(example|com|csv)$/;
  // A longer run is an address or a code, which may break anywhere.
  const WORD = /(?<![\p{L}\d_])[\p{L}\d_]{2,24}(?![\p{L}\d_])/gu;
  const CONTROLS =
    'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const THUMB = 44;

  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const findBrokenWords = (node: Node) =>
    [...(node instanceof Text ? node.data.matchAll(WORD) : [])].filter(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  const ruler = new OffscreenCanvas(1, 1).getContext('2d')!;

  const found: string[] = [];
  for (const text of [...document.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const words = text.textContent?.trim() ?? '';
    if (!words) continue;
    const { left, right } = text.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text))
      found.push(`Off the edge: ${words}`);
    if (!getComputedStyle(text).fontFamily.includes('Manrope')) found.push(`System font: ${words}`);
    if (RAW.test(words) && !ADDRESS.test(words)) found.push(`Raw text: ${words}`);
    for (const [word] of [...text.childNodes].flatMap(findBrokenWords))
      found.push(`Broken word: ${word} in ${words}`);
  }
  for (const input of [...document.querySelectorAll<HTMLInputElement>('input, textarea')].filter(
    isShown,
  )) {
    const { fontSize, fontFamily } = getComputedStyle(input);
    ruler.font = `${fontSize} ${fontFamily}`;
    if (ruler.measureText(input.placeholder).width > input.clientWidth)
      found.push(`Cut off: ${input.placeholder}`);
  }
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < THUMB)
      found.push(`Too small to tap: ${control.ariaLabel ?? control.textContent}`);
  }
  return found;
}

/**
 * Imitates a phone's largest text setting, within the limits that the app's `Text` sets. Run again,
 * it follows any limit that has changed.
 */
export function doubleText() {
  const texts = [...document.querySelectorAll<HTMLElement>('[data-growth], input, textarea')];
  // Skip text with an inline size, which shrinks itself to fit.
  for (const text of texts.filter(({ style }) => !style.fontSize)) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    Object.assign(text.dataset, { size: parseFloat(fontSize), leading: parseFloat(lineHeight) });
  }
  for (const { dataset, style } of texts.filter(({ dataset }) => dataset.size)) {
    const scale = Number(dataset.growth ?? 2);
    style.fontSize = `${Number(dataset.size) * scale}px`;
    style.lineHeight = `${Number(dataset.leading) * scale}px`;
  }
}
