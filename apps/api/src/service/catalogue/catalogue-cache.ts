import type { OfferCategory } from '@florin/contract';
import type { Db } from '@florin/database';
import PQueue from 'p-queue';
import { perContext, type Context } from '#lib/context';
import { inBatches, paced } from '#lib/concurrency/long-work';
import { findRevision, findOffersChangedSince, findPartners } from './catalogue.repository';
import {
  decideAvailability,
  toListing,
  type Listing,
  type Partner,
  type StoredOffer,
} from './listing';
import { toNameKey } from '#lib/tables/text';

const OFFERS_PER_READ = 1000;

/** An immutable snapshot of the whole catalogue at one revision. */
export class Catalogue {
  #open = new Map<OfferCategory | undefined, { day: string; listings: Listing[] }>();
  #sharing = new Map<Partner, string[]>();

  constructor(
    readonly revision = -1,
    readonly offers: readonly Listing[] = [],
    readonly partners: ReadonlyMap<string, Partner> = new Map(),
    private readonly positions = new Map(offers.map(({ id }, position) => [id, position])),
  ) {}

  offer(id: string) {
    const position = this.positions.get(id.toLowerCase());
    return position === undefined ? undefined : this.offers[position];
  }

  partner(id: string) {
    return this.partners.get(id.toLowerCase());
  }

  /** An offer that customers may read, whether or not it is still open. */
  findVisibleOffer(id: string, day: string) {
    const listing = this.offer(id);
    return listing && this.getAvailability(listing, day) && listing;
  }

  listBrandsSharingLicence(partner: Partner) {
    const shares = (other: Partner) =>
      other !== partner &&
      (other.firmReference === partner.firmReference ||
        toNameKey(other.licenceGroup) === toNameKey(partner.licenceGroup));
    const brands =
      this.#sharing.get(partner) ??
      [...this.partners.values()].filter(shares).map(other => other.name);
    this.#sharing.set(partner, brands);
    return brands;
  }

  getPartner({ partnerId }: { partnerId: string }): Partner {
    const partner = this.partners.get(partnerId);
    if (!partner) throw new Error(`The catalogue lacks partner ${partnerId}`);
    return partner;
  }

  getAvailability(listing: Listing, day: string) {
    return decideAvailability(listing, this.getPartner(listing), day);
  }

  listOpenOffers(day: string, category?: OfferCategory): Listing[] {
    const known = this.#open.get(category);
    if (known?.day === day) return known.listings;
    const listings = this.offers.filter(
      listing =>
        (!category || listing.category === category) &&
        this.getAvailability(listing, day) === 'open',
    );
    this.#open.set(category, { day, listings });
    return listings;
  }

  /** A snapshot that also has every change committed since this one's revision. */
  async refresh(db: Db, revision: number): Promise<Catalogue> {
    if (revision <= this.revision) return this;
    const changed = new Map<string, Listing>();
    const batches = inBatches<StoredOffer>(OFFERS_PER_READ, last =>
      findOffersChangedSince(db, this.revision, OFFERS_PER_READ, last),
    );
    for await (const batch of batches)
      for await (const offer of paced(batch)) changed.set(offer.id, toListing(offer));
    const offers = [...this.offers];
    for (const [id, listing] of changed) offers[this.positions.get(id) ?? offers.length] = listing;
    // Offers are never removed, so the index is rebuilt only when one is added.
    const positions = offers.length === this.offers.length ? this.positions : undefined;
    // Read partners after offers, so that an offer committed meanwhile has its partner loaded.
    const partners = await findPartners(db);
    return new Catalogue(
      revision,
      offers,
      new Map(partners.map(each => [each.id, each])),
      positions,
    );
  }
}

const getCache = perContext(() => ({
  latest: new Catalogue(),
  loads: new PQueue({ concurrency: 1 }),
}));

/**
 * The latest committed catalogue. The cached copy is checked against the database's revision number
 * on every call, so all API processes agree. Reloads are queued, so a burst of calls shares one.
 */
export async function readCatalogue(context: Context): Promise<Catalogue> {
  const revision = await findRevision(context.db);
  const cache = getCache(context);
  return cache.loads.add(async () => {
    cache.latest = await cache.latest.refresh(context.db, revision);
    return cache.latest;
  });
}
