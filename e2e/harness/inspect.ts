// These run inside the page, so each stands alone.

/** What a careful eye would catch: text off the edge or in the wrong font, raw keys, tiny targets. */
export function findBlemishes() {
  const RAW = /\{\{|\bundefined\b|\bNaN\b|\[object |^[a-z]+(_[a-z]+)+$|^[a-z]\w*([.:]\w+)+$/;
  const ADDRESS = /\.(example|com|csv)$/;
  const CONTROLS =
    'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const THUMB = 44;

  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const found: string[] = [];
  for (const text of [...document.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const words = text.textContent?.trim() ?? '';
    if (!words) continue;
    const { left, right } = text.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text))
      found.push(`Off the edge: ${words}`);
    if (!getComputedStyle(text).fontFamily.includes('Manrope')) found.push(`System font: ${words}`);
    if (RAW.test(words) && !ADDRESS.test(words)) found.push(`Raw text: ${words}`);
  }
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < THUMB)
      found.push(`Too small to tap: ${control.ariaLabel ?? control.textContent}`);
  }
  return found;
}

/** Does what a phone's largest text setting does, within the limits that the app's `Text` sets. */
export function doubleText() {
  const [TITLE_SIZE, HEADING_SIZE] = [32, 20];
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
  // A size given inline belongs to text that fits itself to its room.
  const sized = texts
    .filter(text => !text.style.fontSize)
    .map(text => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, size: parseFloat(fontSize), leading: parseFloat(lineHeight) };
    });
  for (const { text, size, leading } of sized) {
    const growsLeast = size >= TITLE_SIZE || text.dataset.testid === 'quick-action-label';
    const scale = growsLeast ? 1.3 : size >= HEADING_SIZE ? 1.5 : 2;
    Object.assign(text.style, {
      fontSize: `${size * scale}px`,
      lineHeight: `${leading * scale}px`,
    });
  }
}
