import {
  OFFER_CATEGORIES,
  OFFER_FIELDS,
  catalogueApi,
  cellText,
  fieldsOfCategory,
  type CatalogueOffer,
  type FieldProblem,
  type OfferCells,
  type OfferField,
} from '@florin/contract';
import { useState } from 'react';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

/** The typing on an offer, new or not. Only what was changed is sent, so colleagues' edits stay. */
export function useOfferEditor(offer: CatalogueOffer | undefined, onSaved: (id: string) => void) {
  const [typed, setTyped] = useState<OfferCells>({});
  const [problems, setProblems] = useState<FieldProblem[]>([]);
  const markSaved = useDiscardGuard(Object.keys(typed).length > 0);
  const valueOf = (field: OfferField) => typed[field] ?? cellText(offer?.fields[field]) ?? '';
  const category = OFFER_CATEGORIES.find(each => each === valueOf('category'));

  const outcome = {
    onSuccess({ id }: CatalogueOffer) {
      markSaved();
      onSaved(id);
    },
    onError: (refusal: Refusal) => setProblems(Object(refusal.problem).problems ?? []),
  };
  const add = useApiMutation(catalogueApi.addOffer, outcome);
  const edit = useApiMutation(catalogueApi.editOffer, outcome);

  function change(field: OfferField, value: string) {
    const newCategory = field === 'category' && value !== category;
    setTyped({ ...typed, [field]: value, ...(newCategory && { kind: '' }) });
    setProblems(problems.filter(problem => problem.field !== field));
  }

  function save() {
    // Fields of a former category are no longer on screen, so they are cleared.
    const own = category ? fieldsOfCategory(category) : OFFER_FIELDS;
    const cells = { ...typed };
    for (const field of OFFER_FIELDS) if (!own.includes(field)) cells[field] = '';
    if (offer) edit.mutate({ params: { id: offer.id }, body: { cells } });
    else add.mutate({ body: { cells } });
  }

  const { isPending, error } = offer ? edit : add;
  const otherError = Object(error?.problem).problems ? undefined : error?.message;
  return { category, valueOf, change, save, problems, otherError, isPending };
}
