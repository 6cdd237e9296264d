/** The API's domains. Each may import only those in earlier rows. */
const DOMAIN_ROWS = [
  ['notifications', 'conversations', 'prices', 'restrictions', 'sanctions', 'throttle'],
  ['ledger', 'catalogue'],
  ['wallets', 'holdings'],
  ['auth'],
  ['kyc', 'token'],
  ['quotes', 'bank-accounts', 'marketplace', 'deposit-addresses'],
  ['transfers', 'exchange'],
  ['requests'],
  [
    'payees',
    'settlement',
    'standing-orders',
    'direct-debits',
    'cards',
    'card-purchases',
    'lending',
    'support',
  ],
  ['reconciliation'],
  ['corrections'],
  ['activity', 'review', 'statements', 'audit', 'health'],
  ['blocks'],
  ['customers', 'receipts', 'sandbox', 'account'],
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
      // A domain's tables are its own. Its other files reach them by a relative path.
      `^#service/(?!${domain}/).*\\.repository$`,
      ...(domain === 'sandbox' ? [] : ['^#partners/.*sandbox']),
      `^#service/(${later.join('|')})/`,
    ]);
  }),
);

/** The app's folders. Each may import only those in earlier rows, and its own row. */
const APP_ROWS = [
  ['platform', 'theme', 'locales'],
  ['state'],
  ['api'],
  ['navigation'],
  ['hooks'],
  ['components'],
  ['screens'],
];

const appRules = APP_ROWS.slice(0, -1).map((row, index) =>
  forbid(app(...row), [
    `^@/(${APP_ROWS.slice(index + 1)
      .flat()
      .join('|')})/`,
  ]),
);

export const importDirection = [
  forbid(['packages/**'], ['^@florin/(api|mobile)', '/apps/']),
  forbid([...api('routes'), ...api('jobs')], ['\\.repository$', '^#(commands|testing)/']),
  forbid([...api('lib'), ...api('partners')], [API_ENTRIES, '^#service/']),
  ...domainRules,
  ...appRules,
];
