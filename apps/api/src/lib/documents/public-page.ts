import { htmlEscape } from 'escape-goat';
import { HTML } from './html';

// The parts of a page that anyone with a link can open.

/** How such a page is served, so that no search engine keeps it. */
export const UNLISTED_PAGE = {
  contentType: HTML,
  headers: { 'x-robots-tag': 'noindex, nofollow, noarchive' },
};

export const PUBLIC_STYLE = `
@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark; --ink: #FFF; --ground: #000; --muted: #A09EA8; --chip: #1A1A1C; --rule: #2A2A2E;
    --positive: #45D34B; --positiveTint: #0A230C; --negative: #FF6B6B; --negativeTint: #2E0D0F;
    --warning: #F2B93B; --warningTint: #2A1F06;
  }
}
body { max-width: 430px }
.verdict { margin: 36px 0 24px; --tone: var(--negative); --tint: var(--negativeTint) }
.verdict.completed { --tone: var(--positive); --tint: var(--positiveTint) }
.verdict svg { display: block; margin-bottom: 16px; padding: 14px; border-radius: 50%; color: var(--tone); background: var(--tint) }
h1 { margin-bottom: 8px; font-size: 32px }
.verdict p { color: var(--muted) }
.amount { margin-bottom: 12px; font-size: min(40px, 10vw); font-weight: 700; letter-spacing: -.025em }
s { color: var(--muted) }
dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 13px 0; border-top: 1px solid var(--rule) }
dt { flex: none }
dd { font-size: 14px; font-weight: 700; text-align: right }
aside { margin-top: 20px; padding: 14px; border-radius: 4px; font-size: 14px; background: var(--chip) }`;

const ICONS = { completed: 'M5 12.5l4.5 4.5L19 7.5', void: 'M6.5 6.5l11 11m0-11l-11 11' };

export const renderVerdict = (
  look: keyof typeof ICONS,
  heading: string,
  detail: string,
) => htmlEscape`\
<section class="verdict ${look}">
<svg width="56" height="56" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[look]}" fill="none" stroke="currentColor" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/></svg>
<h1>${heading}</h1>
<p>${detail}</p>
</section>
`;

export const renderFact = (label: string, value: string, note = '') =>
  htmlEscape`<div><dt>${label}</dt><dd><bdi>${value}</bdi><small>${note}</small></dd></div>\n`;
