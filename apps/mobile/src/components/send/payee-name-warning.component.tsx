import type { PayeeCheck } from '@florin/contract';
import { Callout } from '@/components/shared/callout.component';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'send');

export const isNameConfirmed = (result: PayeeCheck['result']) =>
  result === 'florin' || result === 'match';

/** What to say when the name check did not confirm the payee's name. */
export const describeNameCheck = ({ result, accountName }: PayeeCheck) =>
  isNameConfirmed(result)
    ? undefined
    : ({
        tone: result === 'no_match' ? 'error' : 'warning',
        title: t(`check.${result}.title`),
        message: t(`check.${result}.message`, { name: accountName ?? '' }),
      } as const);

export function PayeeNameWarning({ payee }: { payee: PayeeCheck }) {
  const warning = describeNameCheck(payee);
  return warning && <Callout {...warning} />;
}
