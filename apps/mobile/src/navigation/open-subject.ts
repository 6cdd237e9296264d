import type { Notification } from '@florin/contract';
import { navigator } from './navigator';

/** Opens what a notification is about. */
export function openSubject({ subject }: Notification) {
  switch (subject?.kind) {
    case 'transfer':
      return navigator.navigate('Payment', { transferId: subject.id });
    case 'transaction':
      return navigator.navigate('Receipt', { transactionId: subject.id });
    case 'request':
      return navigator.navigate('Request', { id: subject.id });
    case 'details':
      return navigator.navigate('YourDetails');
    case 'recovery':
      return navigator.navigate('Tabs', { screen: 'Wallets' }, { pop: true });
    case 'kyc':
      return navigator.navigate('Identity');
    case 'offer':
      return navigator.navigate('Offer', { id: subject.id });
    case 'holding':
      return navigator.navigate('YourOffers', { list: 'held' });
    case 'loan':
      return navigator.navigate('Loan', { id: subject.id });
    case 'card':
      return navigator.navigate('Card');
    case 'bank_account':
      return navigator.navigate('BankAccount', { accountId: subject.id });
    case 'standing_order':
      return navigator.navigate('Tabs', { screen: 'Activity' }, { pop: true });
    case 'case':
      return navigator.navigate('Case', { id: subject.id });
    case 'session':
      return navigator.navigate('Devices');
    case undefined:
      return navigator.navigate('Inbox');
  }
}
