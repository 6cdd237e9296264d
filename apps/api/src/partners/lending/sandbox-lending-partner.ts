import type { LendingPartner, PartnerApplication } from './lending-partner';

function findRejectionReason({ product, amount, income, purpose }: PartnerApplication) {
  if (/\bdecline\b/i.test(purpose)) return 'The partner cannot offer this to you at present.';
  if (product === 'loan' && amount > income) return 'A loan can be at most one year’s income.';
  if (product === 'mortgage' && amount * 2n > income * 9n) {
    return 'A mortgage can be at most 4.5 times your yearly income.';
  }
  return undefined;
}

export const sandboxLendingPartner: LendingPartner = {
  async decide(application) {
    if (/\boutage\b/i.test(application.purpose)) throw new Error('The lending partner is down');
    const reference = `SBX-${application.id.slice(-8).toUpperCase()}`;
    const reason = findRejectionReason(application);
    return reason ? { outcome: 'rejected', reference, reason } : { outcome: 'approved', reference };
  },
};
