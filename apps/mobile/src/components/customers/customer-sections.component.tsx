import { describeRecipient } from '@florin/banking';
import type { CustomerCase, CustomerPage } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { Badge } from '@/components/shared/badge.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { showCountry } from '@/locales/countries';
import { showDate, showWhen } from '@/locales/dates';

const ROWS_AT_FIRST = 4;
const CASE_SCREENS = {
  kyc: 'ReviewCheck',
  transfer: 'ReviewTransfer',
  report: 'ReviewReport',
} as const;

export function CustomerSections({ page }: { page: CustomerPage }) {
  const { t } = useTranslation(['customers', 'access']);
  return (
    <>
      <ShortList title={t('sections.balances')} empty={t('noBalance')}>
        {page.balances.map(({ asset, balance }) => (
          <ListRow
            key={asset}
            leading={<AssetIcon asset={asset} />}
            title={asset}
            trailing={<MoneyText variant="smallStrong" amount={balance} asset={asset} />}
          />
        ))}
      </ShortList>
      <Details {...page} />
      <ShortList title={t('sections.cases')} empty={t('noCases')}>
        {page.cases.map(each => (
          <CaseRow key={each.id} {...each} />
        ))}
      </ShortList>
      <ShortList title={t('sections.devices')} empty={t('noDevices')}>
        {page.devices.map(({ id, device, lastUsedAt, pinPassed }) => (
          <ListRow
            key={id}
            title={device ?? t('access:devices.unknown')}
            subtitle={t('lastUsed', { when: showWhen(lastUsedAt) })}
            trailing={!pinPassed && <Badge tone="warning" label={t('noPin')} />}
          />
        ))}
      </ShortList>
    </>
  );
}

/** Shows a few rows until asked, so that the transactions below stay within reach. */
function ShortList({
  title,
  empty,
  children,
}: {
  title: string;
  empty: string;
  children: ReactElement[];
}) {
  const { t } = useTranslation('customers');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? children : children.slice(0, ROWS_AT_FIRST);
  return (
    <Section title={title}>
      {shown.length > 0 ? shown : <Text tone="muted">{empty}</Text>}
      {shown.length < children.length && (
        <ListRow
          tone="link"
          title={t('showAll', { total: children.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

function Details({ customer: { email, dob, country, createdAt }, bankAccounts }: CustomerPage) {
  const { t } = useTranslation(['customers', 'review']);
  return (
    <Section title={t('sections.details')}>
      <FactRow label={t('review:facts.email')} value={email} />
      {!!dob && <FactRow label={t('review:facts.dob')} value={showDate(dob)} />}
      {!!country && <FactRow label={t('review:facts.country')} value={showCountry(country)} />}
      <FactRow label={t('since')} value={showDate(createdAt)} />
      {bankAccounts.map(({ id, currency, sortCode, accountNumber, iban }) => (
        <FactRow
          key={id}
          label={t('bankAccount', { currency })}
          value={describeRecipient(
            sortCode && accountNumber ? { sortCode, accountNumber } : { iban },
          )}
        />
      ))}
    </Section>
  );
}

function CaseRow({ id, kind, subject, open, openedAt }: CustomerCase) {
  const { t } = useTranslation('customers');
  const { navigate } = useNavigation();
  return (
    <ListRow
      title={t(`cases.${kind}`, { subject })}
      subtitle={showWhen(openedAt)}
      trailing={open && <Badge tone="warning" label={t('marks.open')} />}
      // A match is decided at the top of this page.
      onPress={kind === 'match' ? undefined : () => navigate(CASE_SCREENS[kind], { id })}
    />
  );
}
