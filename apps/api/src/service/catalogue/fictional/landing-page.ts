import type { OfferFields } from '@florin/contract';
import { htmlEscape } from 'escape-goat';
import type { Partner } from '#service/catalogue/listing';

/** A stand-in for a partner's website, so that opening an offer can be tried in the sandbox. */
export const renderLandingPage = ({ title, summary }: OfferFields, partner: Partner) => htmlEscape`\
<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · ${partner.name}</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
  body { max-width: 32rem; margin: 0 auto; padding: 1.25rem; overflow-wrap: anywhere }
  header { font: italic bold 1.4rem Georgia, serif }
  h1 { margin: 3rem 0 0; font-size: 2rem; line-height: 1.15 }
  aside { margin: 2rem 0; padding: 1rem; border-radius: 4px; background: #8882 }
  footer { font-size: .85rem }
</style>
<header>${partner.name}</header>
<main>
  <h1>${title}</h1>
  <p>${summary ?? ''}</p>
  <aside>
    <strong>This firm and its offer are fictional.</strong> A real partner would take your application
    here. Florin sent a random reference with you, and nothing about you.
  </aside>
</main>
<footer>${partner.legalName}. Firm reference number ${partner.firmReference}.</footer>
</html>
`;
