import { readRecipient } from '@florin/banking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/shared/text-field.component';

/** The state of `BankAccountFields`. `to` is undefined until both fields are right. */
export function useBankAccount(initialName = '') {
  const { t } = useTranslation('books');
  const [details, setDetails] = useState('');
  const [name, setName] = useState(initialName);
  const read = readRecipient(details);
  const account = read.isOk() && !('handle' in read.value.to) ? read.value.to : undefined;
  const problem = read.isErr() ? read.error.message : t('corrections.notAHandle');
  return {
    details,
    setDetails,
    name,
    setName,
    to: account && name.trim() ? { ...account, name } : undefined,
    error: details.trim() && !account ? problem : undefined,
  };
}

export function BankAccountFields({ account }: { account: ReturnType<typeof useBankAccount> }) {
  const { t } = useTranslation('books');
  const [isTyping, setTyping] = useState(false);
  return (
    <>
      <TextField
        label={t('corrections.bankDetails')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={account.details}
        error={isTyping ? undefined : account.error}
        onChangeText={account.setDetails}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      <TextField
        label={t('corrections.accountName')}
        autoCorrect={false}
        value={account.name}
        onChangeText={account.setName}
      />
    </>
  );
}
