import '@/platform/polyfills';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { access } from './en/access';
import { activity } from './en/activity';
import { bank } from './en/bank';
import { books } from './en/books';
import { catalogue } from './en/catalogue';
import { common } from './en/common';
import { customers } from './en/customers';
import { desk } from './en/desk';
import { help } from './en/help';
import { holdings } from './en/holdings';
import { home } from './en/home';
import { identity } from './en/identity';
import { lending } from './en/lending';
import { marketplace } from './en/marketplace';
import { profile } from './en/profile';
import { requests } from './en/requests';
import { review } from './en/review';
import { reviewLog } from './en/review-log';
import { send } from './en/send';
import { trade } from './en/trade';

const en = {
  access,
  activity,
  bank,
  books,
  catalogue,
  common,
  customers,
  desk,
  help,
  holdings,
  home,
  identity,
  lending,
  marketplace,
  profile,
  requests,
  review,
  reviewLog,
  send,
  trade,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
