import type { BankAccount, PayInDetails } from '@florin/contract';
import { FIAT_ASSETS } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '@/components/shared/copy-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { AccountDetails } from './account-details.component';

interface Props {
  details: PayInDetails;
  ownAccounts: BankAccount[];
}

/** Where to send each currency: the user's own account if they have one, or else the operator's. */
export function BankPayIn({ details, ownAccounts }: Props) {
  const { t } = useTranslation(['home', 'bank']);
  const { navigate } = useNavigation();

  return FIAT_ASSETS.map(currency => {
    const own = ownAccounts.find(account => account.currency === currency);
    const account = own ?? details.accounts.find(shared => shared.currency === currency);
    const canOpen = !own && (currency === 'GBP' || currency === 'EUR');
    if (!account && !canOpen) return null;
    return (
      <Section key={currency} title={t('add.fromBank', { currency })}>
        {account && (
          <>
            <Text variant="small" tone="muted">
              {t('bank:payIn.quote')}
            </Text>
            <CopyRow label={t('bank:payIn.reference')} value={details.reference} />
            <AccountDetails account={account} />
          </>
        )}
        {canOpen && (
          <ListRow
            icon={Landmark}
            title={t('bank:open', { currency })}
            subtitle={t('add.noAccountHint')}
            onPress={() => navigate('BankAccount', { currency })}
          />
        )}
      </Section>
    );
  });
}
