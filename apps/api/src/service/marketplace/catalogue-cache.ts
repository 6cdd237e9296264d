import type { OfferCategory } from '@florin/contract';
import type { Db } from '@florin/database';
import { perContext, type Context } from '#lib/context';
import { inBatches, paced } from '#lib/long-work';
import { currentRevision, findOffersChangedSince, findPartners } from './catalogue.repository';
import { availabilityOf, toListing, type Listing, type Partner, type StoredOffer } from './listing';
import { squash } from './sheet/cells';

const OFFERS_A_READ = 1000;

/** The whole catalogue as it stood at one revision. It never changes once made. */
export class Catalogue {
  #open = new Map<OfferCategory | undefined, { day: string; listings: Listing[] }>();
  #sharing = new Map<Partner, string[]>();

  constructor(
    readonly revision = -1,
    readonly offers: ReadonlyMap<string, Listing> = new Map(),
    readonly partners: ReadonlyMap<string, Partner> = new Map(),
  ) {}

  offer(id: string) {
    return this.offers.get(id.toLowerCase());
  }

  partner(id: string) {
    return this.partners.get(id.toLowerCase());
  }

  /** An offer that customers may read, whether or not it is still open. */
  visibleOffer(id: string, day: string) {
    const listing = this.offer(id);
    return listing && this.availabilityOf(listing, day) && listing;
  }

  brandsSharingLicence(partner: Partner) {
    const shares = (other: Partner) =>
      other !== partner &&
      (other.firmReference === partner.firmReference ||
        squash(other.licenceGroup) === squash(partner.licenceGroup));
    const brands =
      this.#sharing.get(partner) ??
      [...this.partners.values()].filter(shares).map(other => other.name);
    this.#sharing.set(partner, brands);
    return brands;
  }

  partnerOf({ partnerId }: { partnerId: string }): Partner {
    const partner = this.partners.get(partnerId);
    if (!partner) throw new Error(`The catalogue lacks partner ${partnerId}`);
    return partner;
  }

  availabilityOf(listing: Listing, day: string) {
    return availabilityOf(listing, this.partnerOf(listing), day);
  }

  openOn(day: string, category?: OfferCategory): Listing[] {
    const known = this.#open.get(category);
    if (known?.day === day) return known.listings;
    const listings = [...this.offers.values()].filter(
      listing =>
        (!category || listing.category === category) &&
        this.availabilityOf(listing, day) === 'open',
    );
    this.#open.set(category, { day, listings });
    return listings;
  }

  /** This catalogue with whatever has been committed since. */
  async caughtUp(db: Db, revision: number): Promise<Catalogue> {
    if (revision <= this.revision) return this;
    const offers = new Map(this.offers);
    const changed = inBatches<StoredOffer>(OFFERS_A_READ, last =>
      findOffersChangedSince(db, this.revision, OFFERS_A_READ, last),
    );
    for await (const batch of changed)
      for await (const offer of paced(batch)) offers.set(offer.id, toListing(offer));
    // Read second, so that they include the partner of any offer committed meanwhile.
    const partners = await findPartners(db);
    return new Catalogue(revision, offers, new Map(partners.map(each => [each.id, each])));
  }
}

const memoryOf = perContext(() => ({ latest: Promise.resolve(new Catalogue()) }));

/**
 * The catalogue as committed. Memory only saves work: the database's revision says whether it is
 * current, so any number of processes agree. Loads queue, and a burst of calls shares one.
 */
export async function readCatalogue(context: Context): Promise<Catalogue> {
  const revision = await currentRevision(context.db);
  const memory = memoryOf(context);
  const before = memory.latest;
  const after = before.then(catalogue => catalogue.caughtUp(context.db, revision));
  memory.latest = after.catch(() => before);
  return after;
}
