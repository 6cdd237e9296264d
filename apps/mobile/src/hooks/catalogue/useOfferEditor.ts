import {
  OFFER_CATEGORIES,
  OFFER_FIELDS,
  catalogueApi,
  formatCell,
  listCategoryFields,
  type CatalogueOfferDetail,
  type EditConflict,
  type FieldProblem,
  type OfferCells,
  type OfferField,
} from '@florin/contract';
import { useState } from 'react';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { notify } from '@/state/notice.state';
import { readRefusedFields } from './refused-fields';

/** For each field that the reviewer has touched, what it held then and what they have typed. */
type Edits = Partial<Record<OfferField, { was: string; typed: string }>>;

/**
 * The form for a new or existing offer. It sends only the changed fields, each with what it held
 * before, so that the API can tell when a colleague has changed the same one.
 */
export function useOfferEditor(
  offer: CatalogueOfferDetail | undefined,
  onSaved: (id: string) => void,
) {
  const [edits, setEdits] = useState<Edits>({});
  const [problems, setProblems] = useState<FieldProblem[]>([]);
  const [conflicts, setConflicts] = useState<EditConflict<OfferField>[]>([]);
  const isEdited = (field: OfferField) => edits[field]?.typed !== edits[field]?.was;
  const markSaved = useDiscardGuard(OFFER_FIELDS.some(isEdited));
  const readSaved = (field: OfferField) => formatCell(offer?.fields[field]) ?? '';
  const readValue = (field: OfferField) => edits[field]?.typed ?? readSaved(field);
  const category = OFFER_CATEGORIES.find(each => each === readValue('category'));
  const buildEdit = (field: OfferField, typed: string) => ({
    was: edits[field]?.was ?? readSaved(field),
    typed,
  });

  const handlers = {
    onSuccess({ id }: CatalogueOfferDetail) {
      markSaved();
      onSaved(id);
    },
    onError(refusal: Refusal) {
      const refused = readRefusedFields(refusal, OFFER_FIELDS);
      setProblems(refused.problems);
      setConflicts(refused.conflicts);
      if (refused.problems.length + refused.conflicts.length > 0) return;
      notify({ message: refusal.message, tone: 'error' });
    },
  };
  const add = useApiMutation(catalogueApi.addOffer, handlers);
  const edit = useApiMutation(catalogueApi.editOffer, handlers);

  function change(field: OfferField, value: string) {
    const isNewCategory = field === 'category' && value !== category;
    setEdits({
      ...edits,
      [field]: buildEdit(field, value),
      ...(isNewCategory && { kind: buildEdit('kind', '') }),
    });
    setProblems(problems.filter(problem => problem.field !== field));
  }

  function resolve({ field, to }: EditConflict<OfferField>, keepsTheirs: boolean) {
    setEdits({ ...edits, [field]: { was: to, typed: keepsTheirs ? to : readValue(field) } });
    setConflicts(conflicts.filter(conflict => conflict.field !== field));
  }

  function save() {
    const shown = category ? listCategoryFields(category) : OFFER_FIELDS;
    const [cells, expected]: [OfferCells, OfferCells] = [{}, {}];
    for (const field of OFFER_FIELDS) {
      // Fields of a former category are no longer on screen, so they are cleared.
      const { was, typed } = buildEdit(field, shown.includes(field) ? readValue(field) : '');
      if (typed !== was) [cells[field], expected[field]] = [typed, was];
    }
    if (offer) edit.mutate({ params: { id: offer.id }, body: { cells, expected } });
    else add.mutate({ body: { cells } });
  }

  return {
    category,
    readValue,
    change,
    save,
    problems,
    /** What kept the saved offer from being published, in fields that are still as they were. */
    obstacles: offer?.obstacles.filter(({ field }) => !isEdited(field)) ?? [],
    conflict: conflicts[0],
    resolve,
    dismissConflicts: () => setConflicts([]),
    isPending: add.isPending || edit.isPending,
  };
}
