import { receiptsApi, type Receipt } from '@florin/contract';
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
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { shareText } from '@/platform/files';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';

/** Makes, shows and turns off the link that anyone can check. The link is never stored here. */
export function ReceiptLink({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity', { keyPrefix: 'link' });
  const [open, setOpen] = useState(false);
  const online = useOnline();
  const input = { params: { id: receipt.id } };
  const options = { refreshes: [receiptsApi.get], onError: 'inline' as const };
  const making = useApiMutation(receiptsApi.makeLink, options);
  const revoking = useApiMutation(receiptsApi.revokeLink, {
    ...options,
    onSuccess() {
      setOpen(false);
      notify({ message: t('revoked'), tone: 'success' });
    },
  });
  const sharing = useTask(shareText);
  const url = making.data?.url;
  const isLive = receipt.link === 'live';
  const error = making.error ?? revoking.error;

  function show() {
    for (const step of [making, revoking, sharing]) step.reset();
    if (isLive) making.mutate(input);
    setOpen(true);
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
      label={t(isLive ? 'show' : 'make')}
      busy={making.isPending}
      onPress={() => making.mutate(input)}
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
          {error && <Callout tone="error" message={error.message} />}
        </View>
      </Sheet>
    </>
  );
}
