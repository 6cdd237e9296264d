import { receiptsApi, type EndpointResponse, type Receipt } from '@florin/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { QrCode } from '@/components/shared/qr-code.component';
import { QuickAction } from '@/components/shared/quick-action.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { Toggle } from '@/components/shared/toggle.component';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { shareText } from '@/platform/files';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';

/** Creates, shows and revokes a receipt's public link. The device never stores the link. */
export function ReceiptLink({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity', { keyPrefix: 'link' });
  const [open, setOpen] = useState(false);
  const [wantsDetails, setWantsDetails] = useState(false);
  const online = useOnline();
  const input = { params: { id: receipt.id } };
  const options = { onError: 'inline' as const };
  const [link, setLink] = useState<EndpointResponse<typeof receiptsApi.makeLink>>();
  const making = useApiMutation(receiptsApi.makeLink, { ...options, onSuccess: setLink });
  const revoking = useApiMutation(receiptsApi.revokeLink, {
    ...options,
    onSuccess() {
      setOpen(false);
      notify({ message: t('revoked'), tone: 'success' });
    },
  });
  const sharing = useTask(shareText);
  // Hide the link if a request to revoke it may have succeeded.
  const mayBeOff =
    revoking.isUnconfirmed || revoking.isSuccess || revoking.error?.code === 'outcome_unknown';
  const url = mayBeOff ? undefined : link?.url;
  const isLive = receipt.link === 'live';
  const error = making.error ?? revoking.error;

  function show() {
    setOpen(true);
    if (revoking.isPending || making.isPending) return;
    for (const step of [making, revoking, sharing]) step.reset();
    setLink(undefined);
    if (isLive) making.mutate({ ...input, body: {} });
  }

  function make() {
    revoking.reset();
    setLink(undefined);
    making.mutate({ ...input, body: isLive ? {} : { showsDetails: wantsDetails } });
  }

  /** The switch of a live link moves only once the API has said what the link shows. */
  function chooseDetails(showsDetails: boolean) {
    if (!url) return setWantsDetails(showsDetails);
    making.mutate({ ...input, body: { showsDetails } }, { onError: () => setLink(undefined) });
  }

  async function revoke() {
    const question = {
      title: t('revokeTitle'),
      body: t('revokeBody'),
      confirmLabel: t('revokeConfirm'),
    };
    if (await ask({ ...question, destructive: true })) revoking.mutate(input);
  }

  const footer = url ? (
    <>
      <Button
        label={t(sharing.data === 'copied' ? 'copied' : 'share')}
        onPress={() => sharing.mutate(url)}
      />
      <Button
        variant="danger"
        label={t('revoke')}
        busy={revoking.isPending}
        onPress={() => void revoke()}
      />
    </>
  ) : (
    <Button
      label={t(revoking.isPending ? 'revoke' : isLive ? 'show' : 'make')}
      busy={making.isPending || revoking.isPending}
      onPress={make}
    />
  );

  return (
    <>
      <QuickAction
        label={t(receipt.status === 'completed' ? 'open' : 'manage')}
        icon={ShieldCheck}
        disabled={!online}
        onPress={show}
      />
      <Sheet open={open} title={t('title')} onClose={() => setOpen(false)} footer={footer}>
        <View className="gap-3">
          <Text variant={url ? 'small' : 'body'} tone="muted">
            {t(url ? 'hint' : 'explain')}
          </Text>
          {!!url && (
            <View>
              <QrCode value={url} label={t('code')} />
              <CopyRow label={t('label')} value={url} />
            </View>
          )}
          {(url || !isLive) && (
            <Toggle
              label={t('details')}
              subtitle={t('detailsHint')}
              value={url ? !!link?.showsDetails : wantsDetails}
              disabled={making.isPending || revoking.isPending}
              onChange={chooseDetails}
            />
          )}
          {revoking.isUnconfirmed && (
            <Callout tone="warning" {...t('revokeUnconfirmed', { returnObjects: true })} />
          )}
          {error && <Callout tone="error" message={error.message} />}
        </View>
      </Sheet>
    </>
  );
}
