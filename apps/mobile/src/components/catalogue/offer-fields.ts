import {
  CATEGORY_FIELDS,
  LISTING_FIELDS,
  typeOfField,
  type OfferCategory,
  type OfferField,
} from '@florin/contract';
import { i18n } from '@/locales';
import { showDate } from '@/locales/dates';
import type { catalogue } from '@/locales/en/catalogue';
import { showMoney } from '@/locales/numbers';

type Group = keyof typeof catalogue.groups;

/** A category's fields under their headings. Status has its own buttons. */
export function fieldGroups(category: OfferCategory | undefined) {
  const groups: Partial<Record<Group, readonly OfferField[]>> = {
    listing: LISTING_FIELDS.filter(field => field !== 'status'),
    ...(category && CATEGORY_FIELDS[category]),
  };
  return Object.entries(groups).map(([group, fields]) => ({ group: group as Group, fields }));
}

export const showChoice = (choice: string) =>
  i18n.t(`choices.${choice as keyof typeof catalogue.choices}`, { ns: 'catalogue' });

/** A field's value, as the API gives it, for people to read. */
export function showCell(field: OfferField, cell: string | null) {
  if (cell === null) return i18n.t('blank', { ns: 'catalogue' });
  switch (typeOfField(field)) {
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
