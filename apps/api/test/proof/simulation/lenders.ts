import { monthsAfter, type Market } from './market';
import type { Person } from './person';

export const OPERATOR_STAKE = 1_000_000_00n;
const PARTS_OF_A_PENNY = 10n ** 30n;

interface Stake {
  owner: Person;
  amount: bigint;
  months: number;
  approved: boolean;
}

/** The model of the lenders' pool. It is the one thing that groups share, and never runs short. */
export class Lenders {
  private readonly applied: Stake[] = [];
  private stakes: (Stake & { dueOn: number; earned: bigint })[] = [];

  constructor(private readonly market: Market) {}

  apply(stake: Stake) {
    stake.owner.balances.GBP -= stake.amount;
    this.applied.push(stake);
  }

  /** Everyone in the pool gets their part of a payment of interest. */
  share(interest: bigint) {
    const total = this.stakes.reduce((sum, { amount }) => sum + amount, OPERATOR_STAKE);
    for (const stake of this.stakes)
      stake.earned += (interest * PARTS_OF_A_PENNY * stake.amount) / total;
  }

  /** The partner's answers. Gives the names of what happened, as `payOut` does. */
  decide() {
    return this.applied.splice(0).map(stake => {
      const { owner, amount, months, approved } = stake;
      if (approved)
        this.stakes.push({ ...stake, dueOn: monthsAfter(this.market.today, months), earned: 0n });
      else owner.balances.GBP += amount;
      return approved ? 'stake approved' : 'stake refunded';
    });
  }

  payOut() {
    const { today } = this.market;
    const due = this.stakes.filter(({ dueOn }) => dueOn <= today);
    this.stakes = this.stakes.filter(({ dueOn }) => dueOn > today);
    return due.map(({ owner, amount, earned }) => {
      const interest = earned / PARTS_OF_A_PENNY;
      owner.balances.GBP += amount + interest;
      return interest > 0n ? 'stake returned with interest' : 'stake returned';
    });
  }
}
