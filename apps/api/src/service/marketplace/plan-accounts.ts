import type { PlanAccount } from '@florin/offers';
import { toNameKey } from '#lib/tables/text';
import { isWithin } from '#service/catalogue/limits';
import type { Listing, Partner } from '#service/catalogue/listing';
import type { Applicant } from './criteria';

/** Names each partner's licence. Partners share one if a firm reference or a licence group links them. */
function groupByLicence(partners: readonly Partner[]) {
  const links = new Map<string, string>();
  function findRoot(key: string): string {
    const next = links.get(key);
    return next ? findRoot(next) : key;
  }
  for (const { firmReference, licenceGroup } of partners) {
    const [firm, group] = [findRoot(firmReference), findRoot(`group ${toNameKey(licenceGroup)}`)];
    if (firm !== group) links.set(firm, group);
  }
  return new Map(partners.map(({ id, firmReference }) => [id, findRoot(firmReference)]));
}

/** The protected savings accounts that this customer could hold for their term. Commission plays no part. */
export function listPlanAccounts(
  listings: readonly Listing[],
  partners: readonly Partner[],
  { age, months }: Applicant,
) {
  const licences = groupByLicence(partners);
  const accounts: (PlanAccount & { listing: Listing })[] = [];
  for (const listing of listings) {
    const { limits, pricing, partnerId, isProtected, code } = listing;
    const qualifies = isWithin(age, limits.age) !== false && isWithin(months, limits.term);
    if (!pricing.savings || !isProtected || !qualifies) continue;
    accounts.push({
      listing,
      code,
      licence: licences.get(partnerId) ?? partnerId,
      least: limits.amount.least || 1,
      most: limits.amount.most ?? Infinity,
      terms: pricing.savings.terms,
      project: pricing.savings.project,
    });
  }
  return accounts;
}
