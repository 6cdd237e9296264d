import type { To } from '@florin/contract';
import type { Lenders } from './lenders';
import { DAY, HOUR, halfUp, least, type Coin, type Fiat, type Market, type Sum } from './market';
import type { ModelBank } from './model-bank';

export interface Bank {
  to: To;
  takes: Fiat;
  bounce?: 'refused' | 'returned';
  settlesAfter?: number;
}

export interface Payment extends Sum {
  id: string;
  payee: Person | Bank;
  fee: bigint;
  gets: Sum;
  pence: bigint;
  at: number;
  /** `sent` is out of the sender's reach; `void` is undone, rejected, refused or returned. */
  state: 'flagged' | 'undoable' | 'sent' | 'void';
  leavesAt: number;
  /** The money has left the operator's bank. */
  settled?: boolean;
  /** How much of `gets` has come back in parts. */
  returned: bigint;
  approved?: boolean;
  reimbursed?: boolean;
}

interface Loan {
  id: string;
  collateral: bigint;
  principal: bigint;
  penceDays: bigint;
  interestPaid: bigint;
  countedTo: number;
  dueOn: number;
  lastDay?: number;
}

interface HeldQuote {
  id: string;
  cost: Sum;
  gets: Sum;
  at: number;
  used: boolean;
}

export interface StandingOrder {
  id: string;
  payee: Person | Bank;
  sum: Sum;
  /** The sum and its fee. */
  cost: Sum;
  frequency: 'once' | 'weekly' | 'monthly';
  isRetrying: boolean;
  firstDay: number;
  /** How many of its dates have passed, paid or not. */
  runs: number;
}

const DAILY_LIMIT = 10_000_00n;

/** The model of one customer: what they should have, by the rules as the manual gives them. */
export class Person {
  readonly balances = { GBP: 0n, EUR: 0n, ETH: 0n, FLN: 0n };
  payments: Payment[] = [];
  /** What has not been reversed of the latest fiat deposit. */
  credit?: Sum & { transactionId: string };
  loan?: Loan;
  quote?: HeldQuote;
  card?: { coin: Coin; frozen: boolean };
  mandate?: { id: string; coin: Fiat };
  readonly standingOrders: StandingOrder[] = [];

  constructor(
    readonly user: { id: string; handle: string; legalName: string | null },
    private readonly market: Market,
    private readonly lenders: Lenders,
    private readonly bank: ModelBank,
  ) {}

  has({ coin, amount }: Sum) {
    return this.balances[coin] >= amount;
  }

  add({ coin, amount }: Sum, sign = 1n) {
    this.balances[coin] += sign * amount;
  }

  /** The pence that can still be sent today without a flag. */
  get room() {
    return this.payments
      .filter(({ at, state }) => at > this.market.now - DAY && state !== 'void')
      .reduce(
        (room, { pence, returned, gets }) =>
          room - pence + (returned && (pence * returned) / gets.amount),
        DAILY_LIMIT,
      );
  }

  /** Makes a payment in the model, unless the balance is short. Its id is filled in later. */
  pay(payee: Person | Bank, sum: Sum): Payment | undefined {
    const { market } = this;
    const toBank = !(payee instanceof Person);
    const share = halfUp(sum.amount, 200n);
    const fee = toBank ? (share < 50n ? 50n : share) : 0n;
    const total = { coin: sum.coin, amount: sum.amount + fee };
    if (!this.has(total)) return undefined;
    const coin = toBank ? payee.takes : sum.coin;
    const payment: Payment = {
      ...sum,
      id: '',
      payee,
      fee,
      gets: { coin, amount: market.convert(sum, coin, 'down') },
      pence: market.convert(sum, 'GBP', 'up'),
      at: market.now,
      state: 'flagged',
      leavesAt: Infinity,
      returned: 0n,
    };
    this.add(total, -1n);
    if (payment.pence <= this.room) this.release(payment, market.now + 15_000);
    this.payments.push(payment);
    return payment;
  }

  release(payment: Payment, leavesAt: number) {
    const { payee } = payment;
    if (payee instanceof Person) payee.add(payment.gets);
    Object.assign(payment, { leavesAt, state: payee instanceof Person ? 'sent' : 'undoable' });
  }

  refund(payment: Payment, cameBack: Sum = payment) {
    this.add(cameBack);
    this.add({ coin: payment.coin, amount: payment.fee });
    payment.state = 'void';
  }

  /** Part of a bank payment comes back. The first part brings the fee. */
  takeBack(payment: Payment, amount: bigint) {
    this.add({ coin: payment.gets.coin, amount });
    if (payment.returned === 0n) this.add({ coin: payment.coin, amount: payment.fee });
    payment.returned += amount;
  }

  owed(loan: Loan) {
    const { today } = this.market;
    loan.penceDays += loan.principal * BigInt(today - loan.countedTo);
    loan.countedTo = today;
    return loan.principal + halfUp(loan.penceDays * 9n, 36_500n) - loan.interestPaid;
  }

  repay(loan: Loan, amount: bigint) {
    const interest = least(amount, this.owed(loan) - loan.principal);
    loan.interestPaid += interest;
    this.lenders.share(interest);
    loan.principal -= amount - interest;
    this.balances.GBP -= amount;
    if (loan.principal === 0n) this.closeLoan(loan, 0n);
  }

  /** What the jobs should have done by now. Gives the names of what happened. */
  catchUp() {
    const events = [...this.payments.map(payment => this.follow(payment)), this.checkLoan()];
    const { now } = this.market;
    this.payments = this.payments.filter(
      ({ state, leavesAt }) => state !== 'void' && leavesAt > now - DAY,
    );
    // Quotes are tidied away in the end, after which they are unknown and no longer expired.
    if (this.quote && this.quote.at < now - 20 * DAY) this.quote = undefined;
    return events.flatMap(event => event ?? []);
  }

  private follow(payment: Payment) {
    const { payee, state, leavesAt } = payment;
    const { now } = this.market;
    if (payee instanceof Person || state === 'void' || now < leavesAt) return undefined;
    payment.state = 'sent';
    if (payee.bounce === 'refused') {
      this.refund(payment);
      return 'bank refused';
    }
    if (!payment.settled && now >= leavesAt + (payee.settlesAfter ?? 0)) {
      payment.settled = true;
      this.bank.pay(payment.gets);
    }
    if (!payee.bounce || now < leavesAt + HOUR) return undefined;
    this.bank.receive(payment.gets);
    this.refund(payment, payment.gets);
    return 'bank returned';
  }

  private checkLoan() {
    const { loan, market } = this;
    if (!loan) return undefined;
    const { today } = market;
    const owed = this.owed(loan);
    const valueInGbp = (amount: bigint) => market.convert({ coin: 'ETH', amount }, 'GBP', 'down');
    const underwater = owed * 10n >= valueInGbp(loan.collateral) * 9n;
    if (loan.dueOn <= today + 7) loan.lastDay ??= Math.max(loan.dueOn, today + 3);
    if (!underwater && today <= (loan.lastDay ?? Infinity)) return undefined;
    const sold = underwater
      ? loan.collateral
      : market.convert({ coin: 'GBP', amount: owed }, 'ETH', 'up');
    this.balances.GBP += valueInGbp(sold) - least(owed, valueInGbp(sold));
    this.lenders.share(owed - loan.principal);
    this.closeLoan(loan, sold);
    return underwater ? 'loan liquidated' : 'loan settled after its term';
  }

  private closeLoan(loan: Loan, sold: bigint) {
    this.balances.ETH += loan.collateral - sold;
    this.loan = undefined;
  }
}
