const SPREAD_IT = {
  title: 'Spread your money',
  body: 'Keep high-risk investments to a small part of what you have: a tenth at most is a common guide.',
} as const;

export const trade = {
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
