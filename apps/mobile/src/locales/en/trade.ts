const SPREAD_IT = {
  title: 'Spread your money',
  body: 'Keep high-risk investments to a small part of what you have: a tenth at most is a common guide.',
} as const;

export const trade = {
  chart: {
    title: 'Price',
    range: 'Period',
    '7d': '7 days',
    '30d': '30 days',
    over: '{{change}} in {{period}}',
    label: '{{asset}} went from {{first}} to {{last}} in {{period}}',
    simulated: 'The sandbox makes these prices up.',
    empty: 'There are no prices for this period yet.',
  },
  quote: {
    get: 'Get quote',
    rate: 'Rate',
    rateValue: '1 {{from}} = {{rate}} {{to}}',
    fee: 'Fee ({{percent}})',
    total: 'You pay',
    proceeds: 'You get',
    holds_one: 'This rate holds for {{count}} second',
    holds_other: 'This rate holds for {{count}} seconds',
    expired: 'That quote has expired. Refresh it to get the current rate.',
    refresh: 'Refresh quote',
    confirm: 'Confirm',
  },
  exchange: {
    title: 'Exchange',
    from: 'From',
    to: 'To',
    swap: 'Swap the two wallets',
    hint: 'The {{percent}} fee goes on top.',
    most: 'Use {{amount}}, the most that fits',
    short: 'You have insufficient funds including fee. The most you can exchange is {{amount}}.',
    empty: 'This wallet is empty. Choose another, or add money first.',
    review: 'Exchange {{amount}} for',
  },
  buy: {
    title: 'Buy with card',
    asset: 'Buy',
    currency: 'Pay in',
    number: 'Card number',
    numberHint: 'Visa or Mastercard',
    expiry: 'Expiry',
    expiryFormat: 'MM/YY',
    securityCode: 'Security code',
    testCard: 'Use a sandbox test card',
    outcomes: {
      approved: '{{brand}}, approved',
      declined: '{{brand}}, declined',
      no_funds: '{{brand}}, not enough funds',
      no_answer: '{{brand}}, charged and then refunded',
    },
    review: 'Buy',
    card: 'Card',
    masked: '{{brand}} •••• {{last4}}',
    changeCard: 'Use another card',
  },
  card: {
    title: 'Card',
    pitch:
      'Spend from any of your wallets, crypto too. It’s free in the wallet’s own currency, and {{percent}} when we convert.',
    request: 'Request card',
    requestSummary: 'Request a card that spends from {{asset}}',
    number: '••••   ••••   {{last4}}',
    noNumber: '••••',
    endsIn: 'Card ending in {{last4}}',
    status: { requested: 'Requested', active: 'Active', frozen: 'Frozen' },
    waiting: 'We’re making your card. It shows here as soon as it’s ready.',
    wallet: 'Spends from',
    relinkSummary: 'Change the wallet that your card spends from',
    freeze: 'Freeze card',
    freezeHint: 'Every purchase is declined while it’s frozen',
    unfreezeSummary: 'Unfreeze your card',
  },
  spend: {
    title: 'Sandbox purchase',
    hint: 'Pay a pretend shop with this card',
    merchant: 'Shop',
    example: 'Corner Shop',
    currency: 'Shop’s currency',
    pay: 'Pay by card',
    summary: 'Pay {{amount}} at {{merchant}}',
  },
  // The two warnings and `learnMore` are prescribed word for word by COBS 4.12A.11R.
  risk: {
    learnMore: 'Take 2 mins to learn more',
    title: 'The main risks',
    crypto: {
      warning:
        'Don’t invest unless you’re prepared to lose all the money you invest. This is a high-risk investment and you should not expect to be protected if something goes wrong.',
      points: [
        {
          title: 'You could lose everything you put in',
          body: 'Crypto prices can fall fast and far, even to nothing. Fraud, hacking or the failure of a firm can also cost you your coins.',
        },
        {
          title: 'No scheme will pay you back',
          body: 'The Financial Services Compensation Scheme does not cover crypto, and the Financial Ombudsman Service may not be able to take a complaint about it.',
        },
        {
          title: 'You may not be able to sell',
          body: 'A sale needs a buyer, a current price and working systems. Any of them can be missing when you want your money.',
        },
        {
          title: 'Coins differ, and can be hard to understand',
          body: 'A token tied to a currency or to gold is only as good as whoever backs it. Find out how a coin works before you buy it.',
        },
        SPREAD_IT,
      ],
    },
    'peer-to-peer': {
      warning:
        'Don’t invest unless you’re prepared to lose money. This is a high-risk investment. You may not be able to access your money easily and are unlikely to be protected if something goes wrong.',
      points: [
        {
          title: 'You could lose money',
          body: 'Your money is lent to other customers against their crypto, which can fall in value faster than it can be sold. The interest is not promised.',
        },
        {
          title: 'You may have to wait',
          body: 'You cannot take your money out early. If it is still lent out at the end of your term, you wait until loans are repaid.',
        },
        {
          title: 'The platform could fail',
          body: 'If it does, collecting the loans could take years, and you might not get everything back.',
        },
        {
          title: 'This is not a savings account',
          body: 'The Financial Services Compensation Scheme does not cover money lost on peer-to-peer loans.',
        },
        SPREAD_IT,
      ],
    },
  },
} as const;
