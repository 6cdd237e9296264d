import type { MarketPartner, PartnerFields } from '@florin/contract';
import { Result, err, ok } from 'neverthrow';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { readCatalogue, type Catalogue } from './catalogue-cache';
import { changeCatalogue } from './catalogue-writer';
import type { Partner } from './listing';
import { amend } from './offer-edit';
import { closedNews } from './offer-news';
import { linkProblems } from './publishing';
import { squash, tidyText } from './sheet/cells';

const MAX_PARTNERS = 1000;
const DOMAIN = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;
/** Suffixes under which anyone can register, so that allowing one would allow any site. */
const SHARED_SUFFIX = /^(co|org|ltd|plc|me|net|com)\.[a-z]{2}$/;

const offersOf = ({ offers }: Catalogue, partnerId: string) =>
  [...offers.values()].filter(offer => offer.partnerId === partnerId);

function presenterOf({ offers }: Catalogue) {
  const published = new Map<string, number>();
  for (const { partnerId, fields } of offers.values()) {
    if (fields.status === 'published')
      published.set(partnerId, (published.get(partnerId) ?? 0) + 1);
  }
  return (partner: Partner): MarketPartner => ({
    ...partner,
    publishedOffers: published.get(partner.id) ?? 0,
  });
}

export async function listPartners(context: Context) {
  const catalogue = await readCatalogue(context);
  return { items: [...catalogue.partners.values()].map(presenterOf(catalogue)), nextCursor: null };
}

/** People paste a whole address as often as they type a domain. */
function readDomain(typed: string): Outcome<string> {
  const address = `https://${typed.trim().replace(/^https?:\/\//i, '')}`;
  const domain = URL.canParse(address) ? new URL(address).hostname.replace(/^www\./, '') : '';
  return DOMAIN.test(domain) && !SHARED_SUFFIX.test(domain)
    ? ok(domain)
    : invalidField('domains', `“${typed}” is not a firm’s domain, such as bank.example.`);
}

function readPartner(typed: PartnerFields, today: string): Outcome<PartnerFields> {
  if (squash(typed.name) === '') return invalidField('name', 'A name needs a letter or a digit.');
  if (typed.registerCheckedOn > today)
    return invalidField('registerCheckedOn', 'That date is in the future.');
  return Result.combine(typed.domains.map(readDomain)).map(domains => ({
    name: tidyText(typed.name),
    legalName: tidyText(typed.legalName),
    firmReference: typed.firmReference,
    licenceGroup: tidyText(typed.licenceGroup),
    domains: [...new Set(domains)],
    registerCheckedBy: tidyText(typed.registerCheckedBy),
    registerCheckedOn: typed.registerCheckedOn,
  }));
}

function checkFits(catalogue: Catalogue, partner: Partner): Outcome {
  const others = [...catalogue.partners.values()].filter(other => other.id !== partner.id);
  if (others.length >= MAX_PARTNERS)
    return refuse('limit_exceeded', `The catalogue holds up to ${MAX_PARTNERS} partners.`);
  if (others.some(other => squash(other.name) === squash(partner.name))) {
    return refuse('already_exists', 'Another partner has that name.', { field: 'name' });
  }
  const stranded = offersOf(catalogue, partner.id).find(
    ({ fields }) =>
      fields.status === 'published' && linkProblems(fields.url, partner.domains).length > 0,
  );
  return stranded
    ? invalidField(
        'domains',
        `“${stranded.fields.title}” is published and links to ${stranded.fields.url}. Change or pause it first.`,
      )
    : ok();
}

/** Adds a partner or, given its id, replaces its details. */
export async function savePartner(
  context: Context,
  reviewerId: string,
  typed: PartnerFields,
  id?: string,
) {
  const details = readPartner(typed, londonDay(context.clock.now()));
  if (details.isErr()) return err(details.error);
  return changeCatalogue(context, async ({ catalogue, savePartner, saveOffers }) => {
    const before =
      id === undefined ? { id: newId(), paused: false, fictional: false } : catalogue.partner(id);
    if (!before) return notFound('partner');
    const partner = { ...before, ...details.value };
    return checkFits(catalogue, partner).asyncMap(async () => {
      await savePartner(partner);
      const renamed = offersOf(catalogue, partner.id).filter(
        offer => offer.fields.partner !== partner.name,
      );
      await saveOffers(
        renamed.map(offer => amend(offer, { partner: partner.name })),
        { reviewerId, source: 'editor' },
      );
      return presenterOf(catalogue)(partner);
    });
  });
}

export const pausePartner = (context: Context, id: string, paused: boolean) =>
  changeCatalogue(context, async ({ catalogue, savePartner, tellSavers }) => {
    const partner = catalogue.partner(id);
    if (!partner) return notFound('partner');
    await savePartner({ ...partner, paused });
    if (paused) {
      const closing = catalogue
        .openOn(londonDay(context.clock.now()))
        .filter(offer => offer.partnerId === partner.id);
      await tellSavers(closing.map(offer => closedNews(offer, 'paused')));
    }
    return ok(presenterOf(catalogue)({ ...partner, paused }));
  });
