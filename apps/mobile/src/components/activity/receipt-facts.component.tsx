import type { Receipt } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { FactRow } from '@/components/shared/fact-row.component';
import { showDateTime } from '@/locales/dates';
import { showMoney, showNumber } from '@/locales/numbers';
import { hasFee } from './transaction-display';

const unsigned = ({ amount, asset }: { amount: string; asset: Asset }) =>
  showMoney(amount.replace('-', ''), asset);

export function ReceiptFacts({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity', { keyPrefix: 'receipt' });
  const { from, to, asset, conversion, reference, rate } = receipt;
  const isSent = receipt.type === 'p2p_out';
  return (
    <>
      <FactRow label={t('from')} value={from.name} note={from.detail ?? undefined} />
      <FactRow label={t('to')} value={to.name} note={to.detail ?? undefined} />
      <FactRow label={t('amount')} value={unsigned(receipt)} />
      {hasFee(receipt) ? (
        <>
          <FactRow label={t('fee')} value={showMoney(receipt.fee, asset)} />
          <FactRow label={t('total')} value={unsigned({ amount: receipt.total, asset })} />
        </>
      ) : (
        isSent && <FactRow label={t('fee')} value={t('free')} />
      )}
      {conversion && (
        <FactRow
          label={t(isSent ? 'theyGet' : 'converted')}
          value={
            isSent
              ? unsigned(conversion.to)
              : t('conversion', { from: unsigned(conversion.from), to: unsigned(conversion.to) })
          }
        />
      )}
      {!!rate && (
        <FactRow
          label={t('rate')}
          value={
            conversion
              ? t('rateOf', {
                  from: conversion.from.asset,
                  to: conversion.to.asset,
                  rate: showNumber(rate),
                })
              : showNumber(rate)
          }
        />
      )}
      {!!reference && <FactRow label={t('reference')} value={reference} />}
      <FactRow label={t('date')} value={showDateTime(receipt.createdAt)} />
      <FactRow label={t('id')} value={receipt.id} />
    </>
  );
}
