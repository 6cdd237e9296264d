import { formatIban, formatSortCode } from '@florin/banking';
import type { BankAccount } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '@/components/shared/copy-row.component';
import { useUser } from '@/state/session.state';

/** What someone needs in order to pay the account. */
export function AccountDetails({ account }: { account: BankAccount }) {
  const { t } = useTranslation('bank');
  const { legalName } = useUser();
  const { sortCode, accountNumber, iban } = account;
  return (
    <>
      {!!legalName && <CopyRow label={t('holder')} value={legalName} />}
      {!!sortCode && (
        <CopyRow label={t('sortCode')} value={formatSortCode(sortCode)} copies={sortCode} />
      )}
      {!!accountNumber && <CopyRow label={t('accountNumber')} value={accountNumber} />}
      {!!iban && <CopyRow label={t('iban')} value={formatIban(iban)} copies={iban} />}
    </>
  );
}
