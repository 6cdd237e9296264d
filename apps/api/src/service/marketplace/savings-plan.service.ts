import type { SavingsPlan, SavingsPlanQuery } from '@florin/contract';
import { buildTaxSchedule, planSavings } from '@florin/offers';
import { forEachPaced } from '#lib/concurrency/long-work';
import type { Context } from '#lib/context';
import type { Caller } from '#service/auth/sessions.service';
import { formatPence } from '#service/catalogue/figures';
import { loadCustomerView } from './customer-view';
import { buildNotice } from './offer-view';
import { listPlanAccounts } from './plan-accounts';
import { solveInThread } from './solver-thread';

const RUNNER = { forEach: forEachPaced, solve: solveInThread };

export const buildSavingsPlan = async (context: Context, caller: Caller, query: SavingsPlanQuery) =>
  (await loadCustomerView(context, caller, query)).asyncMap(
    async (customerView): Promise<SavingsPlan> => {
      const { catalogue, applicant, today, view } = customerView;
      const { amount = 0, isaAllowance = 0 } = applicant;
      const months = query.termMonths;
      const tax = applicant.tax ?? buildTaxSchedule('none', today, months);
      const open = catalogue.listOpenOffers(today, 'savings');
      const accounts = listPlanAccounts(open, [...catalogue.partners.values()], applicant);
      const goal = { amount, months, isaAllowance, tax };
      const { split, bestSingle } = await planSavings(accounts, goal, RUNNER);
      const single = bestSingle?.deposits[0]?.account.listing;

      return {
        items: split.deposits
          .toSorted((a, b) => b.amount - a.amount)
          .map(deposit => ({
            amount: formatPence(deposit.amount),
            // The accounts share one allowance, so only the plan as a whole has a figure for tax.
            offer: view(deposit.account.listing, { amount: deposit.amount, tax: undefined }),
          })),
        earnings: formatPence(split.earnings),
        tax: formatPence(split.tax),
        afterTax: formatPence(split.afterTax),
        unplaced: formatPence(split.unplaced),
        bestSingle: single
          ? {
              id: single.id,
              title: single.fields.title,
              afterTax: formatPence(bestSingle.afterTax),
              gain: formatPence(split.afterTax - bestSingle.afterTax),
              unprotected: formatPence(bestSingle.excess),
            }
          : null,
        notices: [
          buildNotice('plan'),
          buildNotice('illustration'),
          ...(query.taxBand ? [buildNotice('tax')] : []),
        ],
      };
    },
  );
