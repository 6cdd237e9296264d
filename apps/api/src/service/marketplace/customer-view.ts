import type { Circumstances } from '@florin/contract';
import { isZero } from '@florin/money';
import { buildTaxSchedule, findCashIsaAllowance } from '@florin/offers';
import { Result, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { londonDay } from '#lib/time/clock';
import type { Caller } from '#service/auth/sessions.service';
import { findUser } from '#service/auth/users.service';
import { readCatalogue } from '#service/catalogue/catalogue-cache';
import { buildOfferLink, type Listing } from '#service/catalogue/listing';
import { readOfferAmount } from '#service/catalogue/offer-amount';
import { createHoldingComparer } from '#service/holdings/comparison';
import { listHoldings } from '#service/holdings/holdings.service';
import { calculateAge } from '#service/kyc/details';
import type { Applicant } from './criteria';
import { findSaves } from './engagement.repository';
import { presentOffer } from './offer-view';

function readPence(text: string | undefined, field: string): Outcome<number | undefined> {
  if (text === undefined) return ok(undefined);
  // These can be zero, unlike an amount to save or borrow.
  if (['income', 'isaPaidIn'].includes(field) && isZero(text)) return ok(0);
  return readOfferAmount(text, field).map(Number);
}

function readApplicant(
  dob: string | null,
  typed: Circumstances,
  today: string,
): Outcome<Applicant> {
  const { termMonths: months, taxBand, homeowner } = typed;
  const age = dob ? calculateAge(dob, today) : undefined;
  return Result.combine([
    readPence(typed.amount, 'amount'),
    readPence(typed.income, 'income'),
    readPence(typed.propertyValue, 'propertyValue'),
    readPence(typed.isaPaidIn, 'isaPaidIn'),
  ]).map(([amount, income, propertyValue, isaPaidIn = 0]) => ({
    age,
    amount,
    months,
    income,
    propertyValue,
    homeowner,
    tax: taxBand && months ? buildTaxSchedule(taxBand, today, months) : undefined,
    isaAllowance: Math.max(0, findCashIsaAllowance(today, age) - isaPaidIn),
  }));
}

/** The catalogue as one customer sees it today. */
export async function loadCustomerView(
  context: Context,
  caller: Caller,
  typed: Circumstances = {},
) {
  const today = londonDay(context.clock.now());
  const [catalogue, saves, holdings, { dob }] = await Promise.all([
    readCatalogue(context),
    findSaves(context.db, caller.id),
    listHoldings(context.db, caller.id),
    findUser(context.db, caller.id),
  ]);
  const savedFigures = new Map(
    saves.map(({ offerId, amount, termMonths }) => [
      offerId,
      { amount: amount === null ? undefined : Number(amount), months: termMonths ?? undefined },
    ]),
  );
  const compareWithHoldings = createHoldingComparer(holdings.items, today);
  return readApplicant(dob, typed, today).map(applicant => {
    function view(listing: Listing, figures?: Partial<Applicant>) {
      const partner = catalogue.getPartner(listing);
      return presentOffer(listing, {
        applicant: { ...applicant, ...figures },
        partner,
        sharesLicenceWith: catalogue.listBrandsSharingLicence(partner),
        availability: catalogue.getAvailability(listing, today) ?? 'ended',
        link: buildOfferLink(listing, partner, context.config.publicUrl),
        saved: savedFigures.has(listing.id),
        compareWithHoldings,
      });
    }
    const find = (id: string) => catalogue.findVisibleOffer(id, today);
    return { applicant, today, savedFigures, view, find, catalogue };
  });
}
