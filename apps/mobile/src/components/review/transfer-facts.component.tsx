import { formatBsb, formatIban, formatSortCode } from '@florin/banking';
import type { TransferCase } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '@/components/shared/copy-row.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Section } from '@/components/shared/section.component';
import { showCountry } from '@/locales/countries';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { AccountAge } from './case-parts.component';

export function SenderFacts({ transfer }: { transfer: TransferCase }) {
  const { t } = useTranslation(['review', 'customers']);
  const { navigate } = useNavigation();
  const { legalName, handle, country, userId } = transfer;
  return (
    <Section title={t('transfer.sender')}>
      <FactRow label={t('facts.name')} value={legalName} note={t('handle', { handle })} />
      {country && <FactRow label={t('facts.country')} value={showCountry(country)} />}
      <AccountAge of={transfer} />
      <ListRow
        title={t('customers:flagged.page')}
        onPress={() => navigate('ReviewCustomer', { id: userId })}
      />
      <ListRow
        title={t('transfer.othersWaiting')}
        onPress={() => navigate('ReviewSender', { userId }, { pop: true })}
      />
    </Section>
  );
}

export function PaymentFacts({ transfer }: { transfer: TransferCase }) {
  const { t } = useTranslation('review');
  const { to, currency, recipientCurrency } = transfer;
  const facts = [
    ['payee', to.handle && t('handle', { handle: to.handle })],
    ['sortCode', to.sortCode && formatSortCode(to.sortCode)],
    ['routingNumber', to.routingNumber],
    ['bsb', to.bsb && formatBsb(to.bsb)],
    ['bic', to.bic],
    ['accountNumber', to.accountNumber],
    ['iban', to.iban && formatIban(to.iban)],
    ['town', to.town],
    ['reference', transfer.reference],
    [
      'worth',
      currency !== 'GBP' &&
        !transfer.rules.includes('no_price') &&
        showMoney(transfer.gbpValue, 'GBP'),
    ],
    [
      'gets',
      recipientCurrency !== currency && showMoney(transfer.recipientGets, recipientCurrency),
    ],
    ['fee', showMoney(transfer.fee, currency)],
    ['sent', showDateTime(transfer.createdAt)],
  ] as const;
  return (
    <Section title={t('transfer.payment')}>
      {facts.map(
        ([fact, value]) =>
          !!value && <FactRow key={fact} label={t(`facts.${fact}`)} value={value} />,
      )}
      <CopyRow label={t('facts.id')} value={transfer.id} />
    </Section>
  );
}
