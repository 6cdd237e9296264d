import { Type, type Static } from '@sinclair/typebox';
import { EXPECTED, TextByField } from './market-edits';
import { Day, Id, NonBlankText } from './shapes';

export const PartnerFields = Type.Object({
  name: NonBlankText(120),
  legalName: NonBlankText(200),
  firmReference: Type.String({ pattern: '^\\d{6,7}$', description: '6 or 7 digits' }),
  licenceGroup: Type.String({
    ...NonBlankText(200),
    description: 'Brands in one group share FSCS cover',
  }),
  domains: Type.Array(NonBlankText(253), { minItems: 1, maxItems: 20 }),
  registerCheckedBy: NonBlankText(120),
  registerCheckedOn: Day,
});
export type PartnerFields = Static<typeof PartnerFields>;
export type PartnerField = keyof PartnerFields;

export const PARTNER_FIELDS = Object.keys(PartnerFields.properties) as PartnerField[];

/** A partner's field as one line of text. */
export const formatPartnerField = (value: PartnerFields[PartnerField]) => [value].flat().join(', ');

const MAX_DOMAINS_LENGTH = 5100;

export const PartnerEdit = Type.Object({
  ...PartnerFields.properties,
  expected: Type.Optional(
    TextByField(
      PARTNER_FIELDS,
      MAX_DOMAINS_LENGTH,
      `${EXPECTED}. Other fields are left as they are`,
    ),
  ),
});
export type PartnerEdit = Static<typeof PartnerEdit>;

export const MarketPartner = Type.Object({
  id: Id,
  ...PartnerFields.properties,
  paused: Type.Boolean(),
  fictional: Type.Boolean(),
  publishedOffers: Type.Integer(),
});
export type MarketPartner = Static<typeof MarketPartner>;
