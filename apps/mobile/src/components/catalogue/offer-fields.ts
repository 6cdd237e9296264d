import {
  CATEGORY_FIELDS,
  LISTING_FIELDS,
  getFieldType,
  type OfferCategory,
  type OfferField,
} from '@florin/contract';
import { i18n } from '@/locales';
import { showDate } from '@/locales/dates';
import type { catalogue } from '@/locales/en/catalogue';
import { showMoney } from '@/locales/numbers';

type Group = keyof typeof catalogue.groups;

/** Groups a category's fields by heading. Status is left out, because buttons change it. */
export function fieldGroups(category: OfferCategory | undefined) {
  const groups: Partial<Record<Group, readonly OfferField[]>> = {
    listing: LISTING_FIELDS.filter(field => field !== 'status'),
    ...(category && CATEGORY_FIELDS[category]),
  };
  return Object.entries(groups).map(([group, fields]) => ({ group: group as Group, fields }));
}

export const showChoice = (choice: string) =>
  i18n.t(`choices.${choice as keyof typeof catalogue.choices}`, { ns: 'catalogue' });

/** Formats a field's value from the API for display. */
export function showCell(field: OfferField, cell: string | null) {
  if (cell === null) return i18n.t('blank', { ns: 'catalogue' });
  switch (getFieldType(field)) {
    case 'pounds':
      return showMoney(cell, 'GBP');
    case 'rate':
      return `${cell}%`;
    case 'day':
      return showDate(cell);
    case 'choice':
    case 'yesOrNo':
      return showChoice(cell);
    default:
      return cell;
  }
}

/** What was typed stays as typed, since only the API can parse it. A choice is shown by its name. */
export const showTypedCell = (field: OfferField, typed: string) =>
  ['choice', 'yesOrNo'].includes(getFieldType(field)) ? showCell(field, typed || null) : typed;
