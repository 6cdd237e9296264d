import { htmlEscape } from 'escape-goat';
import { COLORS, MARK } from './look';
import type { Issuer } from './wording';

export const HTML = 'text/html; charset=utf-8';

const VARIABLES = Object.entries(COLORS)
  .map(([name, color]) => `--${name}: ${color}`)
  .join('; ');

const fontFace = (publicUrl: string, name: string, weight: number) =>
  htmlEscape`@font-face { font-family: Manrope; font-weight: ${weight}; font-display: swap; src: url("${publicUrl}/fonts/${name}") }`;

/** A page up to its content. `style` is ours; whatever follows must be escaped by its writer. */
export const pageStart = (title: string, { publicUrl, warning }: Issuer, style: string) => `\
<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<link rel="icon" href="data:,">
<title>${htmlEscape(title)}</title>
<style>
${fontFace(publicUrl, 'medium', 500)}
${fontFace(publicUrl, 'bold', 700)}
:root { ${VARIABLES} }
* { box-sizing: border-box; margin: 0 }
body {
  margin: 0 auto; padding: 20px; color: var(--ink); background: var(--ground);
  font: 500 16px/1.4 Manrope, system-ui, sans-serif; font-variant-ligatures: none;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 700 }
h1 { line-height: 1.15; letter-spacing: -.025em }
dt, th { color: var(--muted); font-size: .75em; font-weight: 700; letter-spacing: .04em; text-transform: uppercase }
small, footer { display: block; color: var(--muted); font-size: .85em; font-weight: 500 }
footer { margin-top: 32px; font-size: .75em }
.sandbox { margin-top: 16px; padding: 8px 12px; border-radius: 4px; font-size: .875em; font-weight: 700; color: var(--warning); background: var(--warningTint) }
${style}
</style>
</head>
<body>
<header><svg width="32" height="32" viewBox="0 0 48 48" aria-hidden="true"><circle cx="24" cy="24" r="24" fill="var(--ink)"/><path d="${MARK.path}" fill="none" stroke="var(--ground)" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/></svg>Florin</header>
<main>
${warning ? htmlEscape`<p class="sandbox">${warning}</p>` : ''}
`;

export const pageEnd = ({ smallPrint }: Issuer) =>
  htmlEscape`</main>\n<footer>${smallPrint}</footer>\n</body>\n</html>\n`;
