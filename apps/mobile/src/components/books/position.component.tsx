import type { Position } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/shared/badge.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Section } from '@/components/shared/section.component';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { hasDifference, nameCurrencies } from './figures';

const PARTS = ['owedToCustomers', 'inFlight', 'suspense', 'operatorFunds'] as const;

/** One currency: the bank's balance, whose money it is, and what is left over. */
export function PositionFacts({ position }: { position: Position }) {
  const { t } = useTranslation('books');
  const { currency, bankBalance, bankDate, stale, difference } = position;
  const differs = hasDifference(position);
  const verdict = differs ? (difference.startsWith('-') ? 'short' : 'over') : 'agrees';
  return (
    <Section
      title={currency}
      action={<Badge label={t(`position.${verdict}`)} tone={differs ? 'negative' : 'positive'} />}
    >
      <FactRow
        label={t('position.bank')}
        value={bankBalance ? showMoney(bankBalance, currency) : t('position.noStatement')}
        note={
          bankDate
            ? t(stale ? 'position.closedStale' : 'position.closed', { date: showDate(bankDate) })
            : undefined
        }
      />
      {PARTS.map(part => (
        <FactRow
          key={part}
          label={t(`position.${part}`)}
          value={showMoney(position[part], currency)}
        />
      ))}
      <FactRow
        label={t('position.difference')}
        value={showMoney(difference, currency)}
        tone={differs ? 'negative' : undefined}
      />
    </Section>
  );
}

/** Says in a line whether the bank and the ledger agree. */
export function Verdict({ items }: { items: Position[] }) {
  const { t } = useTranslation('books');
  const differing = nameCurrencies(items, hasDifference);
  const stale = nameCurrencies(items, item => item.stale);
  return (
    <>
      {!!differing && (
        <Callout
          tone="error"
          title={t('differ', { currencies: differing })}
          message={t('differHint')}
        />
      )}
      {!!stale && (
        <Callout
          tone="warning"
          title={t('stale', { currencies: stale })}
          message={t('staleHint')}
        />
      )}
      {!differing && !stale && <Callout tone="success" title={t('agree')} />}
    </>
  );
}
