import type {
  FieldChange,
  HoldingCategory,
  MarketPartner,
  OfferFields,
  OfferRevision,
  ReportReason,
} from '@florin/contract';
import type { Generated } from 'kysely';

interface OfOfferAndUser {
  offerId: string;
  userId: string;
}

export interface MarketplaceTables {
  marketCatalogue: { revision: number };
  marketPartners: Omit<MarketPartner, 'publishedOffers'>;
  marketOffers: {
    id: string;
    partnerId: string;
    fields: OfferFields;
    /** Customers never see an offer that has not once been published. */
    wasPublished: boolean;
    /** The catalogue's revision when this offer last changed. */
    revision: number;
    updatedAt: Date;
  };
  marketOfferChanges: {
    id: Generated<number>;
    offerId: string;
    reviewerId: string | null;
    source: OfferRevision['source'];
    created: boolean;
    changes: FieldChange[];
    at: Date;
  };
  marketSaves: OfOfferAndUser & { amount: bigint | null; termMonths: number | null; at: Date };
  marketHoldings: {
    id: string;
    userId: string;
    category: HoldingCategory;
    name: string;
    amount: bigint;
    rate: string;
    endsOn: string | null;
    laterRate: string | null;
    isa: boolean;
    /** Cleared when the reminder is sent. */
    remindOn: string | null;
    version: number;
    createdAt: Date;
  };
  marketViews: OfOfferAndUser & { day: string };
  marketOpens: OfOfferAndUser & { id: Generated<number>; reference: string; at: Date };
  marketReports: OfOfferAndUser & {
    id: Generated<number>;
    reason: ReportReason;
    note: string;
    resolved: Generated<boolean>;
    at: Date;
  };
}
