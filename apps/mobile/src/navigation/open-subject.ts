import type { Notification } from '@florin/contract';
import { navigator } from './navigator';

/** Opens what a notification is about. */
export function openSubject({ subject }: Notification) {
  switch (subject?.kind) {
    case 'transfer':
      return navigator.navigate('Payment', { transferId: subject.id });
    case 'transaction':
      return navigator.navigate('Receipt', { transactionId: subject.id });
    case 'kyc':
      return navigator.navigate('Identity');
    case 'offer':
      return navigator.navigate('Offer', { id: subject.id });
    case 'loan':
      return navigator.navigate('Loan', { id: subject.id });
    case 'card':
      return navigator.navigate('Card');
    case 'bank_account':
      return navigator.navigate('BankAccount');
    case undefined:
      return navigator.navigate('Inbox');
  }
}
