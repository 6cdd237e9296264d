/** The API's domains. Each may import only those in earlier rows. */
const DOMAIN_ROWS = [
  ['notifications', 'prices', 'sanctions', 'throttle'],
  ['ledger'],
  ['wallets'],
  ['auth'],
  ['kyc', 'token'],
  ['quotes', 'bank-accounts', 'marketplace', 'deposit-addresses'],
  ['transfers', 'exchange'],
  [
    'payees',
    'settlement',
    'standing-orders',
    'direct-debits',
    'cards',
    'card-purchases',
    'lending',
  ],
  ['activity', 'review', 'statements', 'audit'],
  ['receipts', 'sandbox'],
];

const forbid = (files, targets) => ({
  files,
  ignores: ['**/*.spec.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: targets.join('|'),
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const API_ENTRIES = '^#(routes|jobs|commands|testing)/';
// Climbing out of a folder by a relative path would slip past the other patterns.
const CLIMBING = '^\\.\\./';
const api = folder => [`apps/api/src/${folder}/**`];
const app = (...folders) => folders.map(folder => `apps/mobile/src/${folder}/**`);

const domainRules = DOMAIN_ROWS.flatMap((row, index) =>
  row.map(domain => {
    const later = DOMAIN_ROWS.slice(index)
      .flat()
      .filter(other => other !== domain);
    return forbid(api(`service/${domain}`), [
      API_ENTRIES,
      CLIMBING,
      `^#service/(${later.join('|')})/`,
    ]);
  }),
);

export const importDirection = [
  forbid(['packages/**'], ['^@florin/(api|mobile)', '/apps/']),
  forbid([...api('routes'), ...api('jobs')], ['\\.repository$', '^#(commands|testing)/']),
  forbid([...api('lib'), ...api('partners')], [API_ENTRIES, '^#service/']),
  ...domainRules,
  forbid(app('components', 'hooks'), ['^@/screens/']),
  forbid(app('api', 'state', 'platform', 'theme'), ['^@/(screens|components|hooks|navigation)/']),
];
