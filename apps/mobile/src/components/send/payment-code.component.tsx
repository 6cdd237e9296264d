import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyRow } from '@/components/shared/copy-row.component';
import { QrCode } from '@/components/shared/qr-code.component';
import { Text } from '@/components/shared/text.component';
import { showMoney } from '@/locales/numbers';
import { useUser } from '@/state/session.state';
import type { Ask } from './ask-sheet.component';

export function PaymentCode({ link, ask }: { link: string; ask: Ask }) {
  const { t } = useTranslation('send');
  const { handle } = useUser();
  const amount = ask.amount && ask.currency && showMoney(ask.amount, ask.currency);
  return (
    <>
      <View className="gap-1 py-4">
        <QrCode value={link} label={t('receive.code')} />
        <Text variant="strong" className="text-center">
          {amount
            ? t('receive.thisAmount', { handle, amount })
            : t('receive.anyAmount', { handle })}
        </Text>
        {!!ask.reference && (
          <Text variant="small" tone="muted" className="text-center">
            {ask.reference}
          </Text>
        )}
      </View>
      <CopyRow label={t('receive.handle')} value={`@${handle}`} />
      <View className="gap-1 py-3">
        <Text variant="label">{t('receive.link')}</Text>
        <Text selectable variant="caption" tone="muted">
          {link}
        </Text>
      </View>
    </>
  );
}
