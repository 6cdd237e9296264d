import type { BankParams } from '@/navigation/params/bank';
import type { AreaStack } from '@/navigation/routes';

export const bankStack: AreaStack<BankParams> = {
  BankAccount: { component: () => null, link: 'bank', access: 'verified' },
};
