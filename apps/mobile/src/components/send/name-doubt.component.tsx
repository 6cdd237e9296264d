import type { PayeeCheck } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';

/** What the payee's bank said of the name, unless it said yes. */
export function NameDoubt({ payee: { result, accountName } }: { payee: PayeeCheck }) {
  const { t } = useTranslation('send');
  if (result === 'florin' || result === 'match') return null;
  return (
    <Callout
      tone={result === 'no_match' ? 'error' : 'warning'}
      title={t(`check.${result}.title`)}
      message={t(`check.${result}.message`, { name: accountName ?? '' })}
    />
  );
}
