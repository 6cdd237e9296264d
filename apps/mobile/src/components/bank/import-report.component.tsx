import type { StatementReport } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';

const MAX_LISTED = 5;

/** The result of importing a bank statement, with whatever the import skipped. */
export function ImportReport({ report }: { report: StatementReport }) {
  const { t } = useTranslation('bank');
  const leftOut = [
    [t('imports.skipped'), report.skippedAccounts],
    [t('imports.unknownRejections'), report.unknownRejections],
  ] as const;

  function list(all: string[]) {
    const names = all.slice(0, MAX_LISTED).join(', ');
    const more = all.length - MAX_LISTED;
    return more > 0 ? t('imports.andMore', { names, more }) : names;
  }

  return (
    <>
      <Callout tone="success" message={t('imports.statementDone', report)} />
      {report.discrepancies > 0 && <Callout tone="warning" message={t('imports.discrepancies')} />}
      {leftOut.map(
        ([title, names]) =>
          names.length > 0 && (
            <Callout key={title} tone="warning" title={title} message={list(names)} />
          ),
      )}
    </>
  );
}
