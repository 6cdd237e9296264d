import type { TransferCase } from '@florin/contract';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';

/** Warns of a sanctions match, restriction or fraud mark on a payment's sender or payee. */
export function PartyAlerts({ senderMatch, senderRestricted, fraudCaseId }: TransferCase) {
  const { t } = useTranslation(['customers', 'review']);
  return (
    <>
      {senderMatch && (
        <Callout
          tone="error"
          icon={ShieldAlert}
          title={t('flagged.senderMatch')}
          message={t('review:screening.detail', senderMatch)}
        />
      )}
      {senderRestricted && (
        <Callout
          tone="warning"
          icon={Ban}
          title={t('flagged.senderRestricted')}
          message={t('flagged.senderRestrictedDetail')}
        />
      )}
      {!!fraudCaseId && <Callout tone="error" icon={ShieldAlert} title={t('flagged.fraudPayee')} />}
    </>
  );
}
