import { formatIban, formatSortCode } from '@florin/banking';
import type { BankAccount } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '@/components/shared/copy-row.component';
import { useUser } from '@/state/session.state';

interface Props {
  /** Without a `name`, the holder is the signed-in user. */
  account: Pick<BankAccount, 'sortCode' | 'accountNumber' | 'iban'> & { name?: string };
}

/** What someone needs in order to pay the account. */
export function AccountDetails({ account }: Props) {
  const { t } = useTranslation('bank');
  const { legalName } = useUser();
  const { sortCode, accountNumber, iban, name = legalName } = account;
  return (
    <>
      {!!name && <CopyRow label={t('holder')} value={name} />}
      {!!sortCode && (
        <CopyRow label={t('sortCode')} value={formatSortCode(sortCode)} copies={sortCode} />
      )}
      {!!accountNumber && <CopyRow label={t('accountNumber')} value={accountNumber} />}
      {!!iban && <CopyRow label={t('iban')} value={formatIban(iban)} copies={iban} />}
    </>
  );
}
