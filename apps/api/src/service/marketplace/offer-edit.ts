import type { FieldChange, FieldProblem, OfferFields } from '@florin/contract';
import { newId } from '#lib/ids';
import type { Catalogue } from './catalogue-cache';
import type { Partner, StoredOffer } from './listing';
import { publishingProblems, shapeProblems } from './publishing';
import { squash } from './sheet/cells';
import { changesBetween } from './sheet/offer-cells';

/** An offer as it would be saved. With no `before`, it is new. */
export interface Edit {
  before: StoredOffer | undefined;
  after: Omit<StoredOffer, 'revision' | 'updatedAt'>;
  changes: FieldChange[];
}

interface Decision {
  fields: OfferFields;
  /** Nothing when the offer would stay as it is, or has problems. */
  edit?: Edit;
  problems: FieldProblem[];
}

/** A change that Florin makes itself, which no rule can refuse. */
export function amend(before: StoredOffer, change: Partial<OfferFields>): Edit {
  const { id, partnerId, wasPublished } = before;
  const fields = { ...before.fields, ...change };
  return {
    before,
    after: { id, partnerId, wasPublished, fields },
    changes: changesBetween(before.fields, fields),
  };
}

/** Decides on changes to offers, the same way for the editor and for a sheet. */
export function editorOf(catalogue: Catalogue, today: string) {
  const byCode = new Map([...catalogue.offers.values()].map(each => [each.fields.code, each]));
  const partners = new Map([...catalogue.partners.values()].map(each => [squash(each.name), each]));

  function decide(read: OfferFields, before: StoredOffer | undefined): Decision {
    const partner = partners.get(squash(read.partner));
    if (!partner) {
      const message = `There is no partner called “${read.partner}”. Add it under Partners first.`;
      return { fields: read, problems: [{ field: 'partner', message }] };
    }
    const fields = { ...read, partner: partner.name };
    const changes = before ? changesBetween(before.fields, fields) : [];
    if (before && changes.length === 0) return { fields, problems: [] };

    const after = {
      id: before?.id ?? newId(),
      partnerId: partner.id,
      wasPublished: Boolean(before?.wasPublished) || fields.status === 'published',
      fields,
    };
    // Nothing may stand in the way of taking an offer down.
    const onlyCloses =
      changes.length === 1 &&
      changes[0]?.field === 'status' &&
      ['paused', 'ended'].includes(fields.status);
    const problems = onlyCloses ? [] : problemsOf(after, partner);
    return { fields, problems, edit: problems.length ? undefined : { before, after, changes } };
  }

  function problemsOf({ id, fields, wasPublished }: Edit['after'], { domains }: Partner) {
    const problems = shapeProblems(fields);
    const holder = byCode.get(fields.code);
    if (holder && holder.id !== id) {
      problems.push({ field: 'code', message: `“${holder.fields.title}” already has this code.` });
    }
    if (wasPublished && fields.status === 'draft') {
      const message = 'An offer that has been published cannot be a draft again. Pause it instead.';
      problems.push({ field: 'status', message });
    }
    // Customers can still read a paused or ended offer, so it has to stay sound too.
    return problems.length === 0 && wasPublished
      ? publishingProblems(fields, { domains, today })
      : problems;
  }

  return { decide, withCode: (code: string) => byCode.get(code) };
}
