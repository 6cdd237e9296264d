import { requestsApi, type MoneyRequest } from '@florin/contract';
import Bell from 'lucide-react-native/icons/bell';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { QrCode } from '@/components/shared/qr-code.component';
import { useRequestAction } from '@/hooks/requests/useRequestAction';
import { useOnline } from '@/hooks/useOnline';
import { useShareLink } from '@/hooks/useShareLink';
import { showMoney } from '@/locales/numbers';
import { notify } from '@/state/notice.state';

// The parts of an open request's screen that only its asker sees.

type Props = { request: MoneyRequest };

export function OtherAmounts({ request: { otherAmounts } }: Props) {
  const { t } = useTranslation('requests');
  if (otherAmounts.length === 0) return null;
  const amounts = otherAmounts.map(({ amount, currency }) => showMoney(amount, currency));
  const message = t('one.otherAmounts', { amounts: amounts.join(' + ') });
  return <Callout tone="warning" className="mb-2" message={message} />;
}

export function AskerOptions({ request: { id, link, bankReference } }: Props) {
  const { t } = useTranslation('requests');
  const settle = useRequestAction('settle', id);
  const cancel = useRequestAction('cancel', id);
  return (
    <>
      {!!bankReference && <CopyRow label={t('one.bankReference')} value={bankReference} />}
      <View className="gap-2 pt-4">
        {!!link && <QrCode value={link} label={t('one.code')} />}
        <View className="flex-row gap-2">
          <Button inRow variant="secondary" {...settle} />
          <Button inRow variant="secondary" {...cancel} />
        </View>
      </View>
    </>
  );
}

/** Florin can remind only its own users. Anyone else is reminded by sending the link again. */
export function ChaseButton({ request: { id, link, canRemind } }: Props) {
  const { t } = useTranslation('requests');
  const online = useOnline();
  const share = useShareLink(t('one.link'));
  const remind = useApiMutation(requestsApi.remind, {
    onSuccess: () => notify({ message: t('one.reminderSent'), tone: 'success' }),
  });
  if (link) return <Button icon={Share} label={t('one.share')} onPress={() => share(link)} />;
  return (
    <Button
      icon={Bell}
      label={t(canRemind ? 'one.remind' : 'one.remindedRecently')}
      disabled={!canRemind || !online}
      busy={remind.isPending}
      onPress={() => remind.mutate({ params: { id } })}
    />
  );
}
