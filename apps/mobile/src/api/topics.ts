import type { SubjectKind } from '@florin/contract';
import type { EndpointGroups } from './endpoints';

/** The kinds of server data that the app shows. A change refreshes the queries of its topics. */
export const ALL_TOPICS = [
  'user',
  'security',
  // Balances, entries and payments. Every money call changes it.
  'money',
  'payees',
  'requests',
  'blocks',
  'receiptLinks',
  'bank',
  'card',
  'loans',
  'prices',
  'offers',
  'catalogue',
  'review',
  'cases',
  'inbox',
  'unread',
] as const;

export type Topics = readonly (typeof ALL_TOPICS)[number][];

/**
 * For a read or a preview, the topics that it shows. For a write, those that it changes. One list
 * may stand for a whole group. A group or an endpoint that is missing here fails the type check.
 */
export const ENDPOINT_TOPICS: {
  [Group in keyof EndpointGroups]: Topics | Record<keyof EndpointGroups[Group], Topics>;
} = {
  activityApi: ['money'],
  authApi: ['security'],
  bankAccountsApi: {
    payInDetails: ['bank', 'user'],
    list: ['bank', 'money'],
    open: ['bank', 'money'],
  },
  // A block hides requests, references and the text of notifications.
  blocksApi: ['blocks', 'requests', 'money', 'inbox'],
  cardApi: {
    read: ['card', 'money'],
    request: ['card'],
    freeze: ['card'],
    unfreeze: ['card'],
    relink: ['card'],
    spend: ['card'],
  },
  cardPurchasesApi: ['money'],
  catalogueApi: ['catalogue'],
  correctionsApi: ['review'],
  customersApi: ['review'],
  depositAddressesApi: ['money'],
  directDebitsApi: { list: ['bank', 'money'], cancel: ['bank'] },
  exchangeApi: ['money'],
  holdingsApi: ['offers'],
  kycApi: {
    // A verified name and country decide what the user may see and do everywhere.
    submit: ALL_TOPICS,
    changeDetails: ALL_TOPICS,
    get: ['user'],
    answers: ['user'],
    details: ['user'],
  },
  lendingApi: {
    list: ['loans', 'prices'],
    get: ['loans', 'prices'],
    preview: ['loans', 'prices', 'money'],
    poolReturn: ['loans'],
    apply: ['loans'],
    previewRepayment: ['loans', 'prices', 'money'],
    repay: ['loans'],
  },
  marketplaceApi: {
    list: ['offers', 'catalogue'],
    get: ['offers', 'catalogue'],
    compare: ['offers', 'catalogue'],
    saved: ['offers', 'catalogue'],
    opened: ['offers', 'catalogue'],
    landingPage: [],
    save: ['offers'],
    unsave: ['offers'],
    open: ['offers'],
    report: ['catalogue'],
  },
  meApi: {
    get: ['user'],
    // Values are shown in the home currency, which this may change.
    update: ['user', 'money', 'prices'],
    setPin: ['user', 'security'],
    checkPinReset: [],
    addDeviceKey: ['user'],
    removeDeviceKey: ['user'],
    sessions: ['security'],
    endSession: ['security'],
    changePassword: ['security'],
    renewRecoveryCode: ['user', 'security'],
    confirmRecoveryCode: ['user'],
  },
  notificationsApi: { list: ['inbox'], watch: ['inbox', 'unread'], markRead: ['unread'] },
  operationsApi: [],
  ownAccountApi: {
    changeEmail: ['user', 'security'],
    exportData: [],
    checkClosure: ['user', 'money', 'bank', 'card', 'loans', 'cases'],
    close: ['user'],
    recoveries: ['security'],
    stopIssuedCode: ['security'],
  },
  payeesApi: {
    resolve: [],
    check: ['payees'],
    list: ['payees', 'money'],
    save: ['payees'],
    remove: ['payees'],
  },
  peopleApi: { get: ['blocks'], transactions: ['money'] },
  pinResetApi: ['security'],
  pricesApi: {
    history: ['prices'],
    held: ['prices'],
    feed: ['prices'],
    import: ['prices'],
    // These two decisions also go into the reviewers' log.
    confirm: ['prices', 'review'],
    discard: ['prices', 'review'],
  },
  receiptsApi: {
    get: ['money', 'receiptLinks'],
    pdf: [],
    check: [],
    makeLink: ['receiptLinks'],
    revokeLink: ['receiptLinks'],
  },
  reconciliationApi: ['review', 'money'],
  requestsApi: {
    list: ['requests', 'money'],
    get: ['requests', 'money'],
    getByLink: ['requests', 'money'],
    page: [],
    handlePage: [],
    create: ['requests'],
    decline: ['requests'],
    remind: ['requests'],
    cancel: ['requests'],
    settle: ['requests'],
  },
  reportsApi: ['review'],
  reviewApi: ['review'],
  sanctionsApi: ['review'],
  sandboxApi: ['money'],
  sandboxBankApi: ['money', 'bank'],
  savingsPlanApi: ['offers', 'catalogue'],
  serviceApi: { health: [], info: [], audit: ['review', 'money'] },
  settlementApi: ['review'],
  splitsApi: { create: ['requests'], get: ['requests', 'money'] },
  standingOrdersApi: {
    list: ['bank', 'money'],
    preview: ['bank', 'money'],
    upcoming: ['bank', 'money'],
    create: ['bank'],
    changeAmount: ['bank'],
    skip: ['bank'],
    cancel: ['bank'],
  },
  supportApi: ['cases'],
  tokenApi: ['money'],
  transfersApi: ['money'],
  walletsApi: { list: ['money', 'prices'] },
};

/** What has changed when a notification about each kind of subject arrives, besides the inbox. */
export const SUBJECT_TOPICS: Record<SubjectKind, Topics> = {
  transfer: ['money'],
  transaction: ['money'],
  request: ['requests'],
  kyc: ALL_TOPICS,
  details: ALL_TOPICS,
  recovery: ['security', 'user'],
  session: ['security'],
  // A reimbursement closes its case as it pays.
  case: ['cases', 'money'],
  offer: ['offers'],
  holding: ['offers'],
  loan: ['loans', 'money'],
  card: ['card'],
  bank_account: ['bank', 'money'],
  standing_order: ['bank', 'money'],
};
