import {
  PARTNER_FIELDS,
  formatPartnerField,
  type MarketPartner,
  type PartnerEdit,
  type PartnerFields,
} from '@florin/contract';
import { Result, err, ok } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { readCatalogue, type Catalogue } from './catalogue-cache';
import { changeCatalogue } from './catalogue-writer';
import { checkLink, readDomain } from './domains';
import { checkEditConflicts } from './edit-conflicts';
import { decideAvailability, type Partner } from './listing';
import { buildSystemEdit } from './offer-edit';
import { buildClosedNotification, buildReopenedNotification } from './offer-notifications';
import { describeBannedWords } from './wording-check';
import { toNameKey, tidyText } from '#lib/tables/text';

const MAX_PARTNERS = 1000;

const listPartnerOffers = ({ offers }: Catalogue, partnerId: string) =>
  offers.filter(offer => offer.partnerId === partnerId);

function createPresenter({ offers }: Catalogue) {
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
  return {
    items: [...catalogue.partners.values()].map(createPresenter(catalogue)),
    nextCursor: null,
  };
}

function readPartner(typed: PartnerFields, today: string): Outcome<PartnerFields> {
  if (toNameKey(typed.name) === '')
    return invalidField('name', 'A name needs a letter or a digit.');
  for (const field of ['name', 'legalName'] as const) {
    const [banned] = describeBannedWords(typed[field]);
    if (banned) return invalidField(field, banned);
  }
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

function checkAgainstCatalogue(catalogue: Catalogue, partner: Partner): Outcome {
  const others = [...catalogue.partners.values()].filter(other => other.id !== partner.id);
  if (others.length >= MAX_PARTNERS)
    return refuse('limit_exceeded', `The catalogue holds up to ${MAX_PARTNERS} partners.`);
  if (others.some(other => toNameKey(other.name) === toNameKey(partner.name))) {
    return refuse('already_exists', 'Another partner has that name.', { field: 'name' });
  }
  const offers = listPartnerOffers(catalogue, partner.id);
  // A new name reaches these offers without their own checks, some of which depend on the category.
  const renamed = offers.filter(each => each.wasPublished && each.fields.partner !== partner.name);
  const [banned] = [...new Set(renamed.map(offer => offer.category))].flatMap(category =>
    describeBannedWords(partner.name, category),
  );
  if (banned) return invalidField('name', banned);
  const stranded = offers.find(
    ({ fields }) =>
      fields.status === 'published' && checkLink(fields.url, partner.domains).length > 0,
  );
  return stranded
    ? invalidField(
        'domains',
        `“${stranded.fields.title}” is published and links to ${stranded.fields.url}. Change or pause it first.`,
      )
    : ok();
}

/** Applies only the fields that the reviewer edited, so that a colleague's other changes stay. */
function mergeEdit(saved: Partner, wanted: PartnerFields, expected: PartnerEdit['expected']) {
  if (!expected) return ok({ ...saved, ...wanted });
  const edited = PARTNER_FIELDS.filter(field => expected[field] !== undefined);
  return checkEditConflicts(edited, {
    expected,
    saved: field => formatPartnerField(saved[field]),
    wanted: field => formatPartnerField(wanted[field]),
  }).map(() => ({ ...saved, ...Object.fromEntries(edited.map(field => [field, wanted[field]])) }));
}

/** Adds a partner or, given its id, changes its details. */
export async function savePartner(
  context: Context,
  reviewerId: string,
  typed: PartnerEdit,
  id?: string,
) {
  const details = readPartner(typed, londonDay(context.clock.now()));
  if (details.isErr()) return err(details.error);
  return changeCatalogue(context, async ({ catalogue, savePartner, saveOffers }) => {
    const before =
      id === undefined
        ? { ...details.value, id: newId(), paused: false, fictional: false }
        : catalogue.partner(id);
    if (!before) return notFound('partner');
    const merged: Outcome<Partner> = mergeEdit(
      before,
      details.value,
      id ? typed.expected : undefined,
    );
    if (merged.isErr()) return err(merged.error);
    const partner = merged.value;
    return checkAgainstCatalogue(catalogue, partner).asyncMap(async () => {
      await savePartner(partner);
      const renamed = listPartnerOffers(catalogue, partner.id).filter(
        offer => offer.fields.partner !== partner.name,
      );
      await saveOffers(
        renamed.map(offer => buildSystemEdit(offer, { partner: partner.name })),
        { reviewerId, source: 'editor' },
      );
      return createPresenter(catalogue)(partner);
    });
  });
}

export const pausePartner = (context: Context, id: string, paused: boolean) =>
  changeCatalogue(context, async ({ catalogue, savePartner, notifySavers }) => {
    const partner = catalogue.partner(id);
    if (!partner) return notFound('partner');
    await savePartner({ ...partner, paused });
    if (paused !== partner.paused) {
      const today = londonDay(context.clock.now());
      await notifySavers(
        listPartnerOffers(catalogue, partner.id)
          .filter(offer => decideAvailability(offer, { paused: false }, today) === 'open')
          .map(offer =>
            paused
              ? buildClosedNotification(offer, 'paused')
              : buildReopenedNotification(offer, today),
          ),
      );
    }
    return ok(createPresenter(catalogue)({ ...partner, paused }));
  });
