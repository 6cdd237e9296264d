import type { FieldChange, FieldProblem, OfferField, OfferFields } from '@florin/contract';
import { newId } from '#lib/database/ids';
import type { Catalogue } from './catalogue-cache';
import type { Partner, StoredOffer } from './listing';
import { checkPublishable, checkDraft } from './publishing';
import { toNameKey } from '#lib/tables/text';
import { diffOffers, type OfferReading } from './sheet/offer-cells';

/** An offer as it would be saved. With no `before`, it is new. */
export interface Edit {
  before: StoredOffer | undefined;
  after: Omit<StoredOffer, 'revision' | 'updatedAt'>;
  changes: FieldChange[];
}

interface Decision {
  fields: OfferFields;
  /** Absent when the offer is unchanged, or has problems. */
  edit?: Edit;
  problems: FieldProblem[];
}

/** An edit that Florin makes itself, such as ending an expired offer. It skips the checks. */
export function buildSystemEdit(before: StoredOffer, change: Partial<OfferFields>): Edit {
  const { id, partnerId, wasPublished } = before;
  const fields = { ...before.fields, ...change };
  return {
    before,
    after: { id, partnerId, wasPublished, fields },
    changes: diffOffers(before.fields, fields),
  };
}

/** Checks changes to offers, by the same rules for the app's editor and for an imported sheet. */
export function createOfferEditor(catalogue: Catalogue, today: string) {
  const byCode = new Map(catalogue.offers.map(each => [each.fields.code, each]));
  const partners = new Map(
    [...catalogue.partners.values()].map(each => [toNameKey(each.name), each]),
  );

  function decide(read: OfferReading, before: StoredOffer | undefined): Decision {
    const unread = read.problems.map(problem => problem.field);
    const partner = unread.includes('partner')
      ? undefined
      : partners.get(toNameKey(read.fields.partner));
    const fields = partner ? { ...read.fields, partner: partner.name } : read.fields;
    const changes = before ? diffOffers(before.fields, fields) : [];
    if (before && changes.length + unread.length === 0) return { fields, problems: [] };

    const id = before?.id ?? newId();
    const wasPublished = Boolean(before?.wasPublished) || fields.status === 'published';
    // Pausing or ending skips the checks, so that a faulty offer can always be taken down.
    const onlyCloses =
      changes.length === 1 &&
      changes[0]?.field === 'status' &&
      ['paused', 'ended'].includes(fields.status);
    // Every other rule depends on the category.
    const isChecked = !onlyCloses && !unread.includes('category');
    const found = isChecked ? checkOffer({ id, fields, wasPublished }, partner, unread) : [];
    const problems = [...read.problems, ...found.filter(({ field }) => !unread.includes(field))];
    if (!partner || problems.length > 0) return { fields, problems };
    const after = { id, partnerId: partner.id, wasPublished, fields };
    return { fields, problems, edit: { before, after, changes } };
  }

  function checkOffer(
    { id, fields, wasPublished }: Omit<Edit['after'], 'partnerId'>,
    partner: Partner | undefined,
    unread: OfferField[],
  ) {
    // Customers can still read a paused or ended offer, so it must pass the same checks.
    const problems = wasPublished
      ? checkPublishable(fields, { domains: partner?.domains, today, unread })
      : checkDraft(fields);
    if (!partner) {
      const message = `There is no partner called “${fields.partner}”. Add it under Partners first.`;
      problems.push({ field: 'partner', message });
    }
    const holder = byCode.get(fields.code);
    if (holder && holder.id !== id) {
      problems.push({ field: 'code', message: `“${holder.fields.title}” already has this code.` });
    }
    if (wasPublished && fields.status === 'draft') {
      const message = 'An offer that has been published cannot be a draft again. Pause it instead.';
      problems.push({ field: 'status', message });
    }
    return problems;
  }

  return { decide, findByCode: (code: string) => byCode.get(code) };
}
