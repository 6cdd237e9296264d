import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyRow } from '@/components/shared/copy-row.component';
import { FittedText } from '@/components/shared/fitted-text.component';
import { QrCode } from '@/components/shared/qr-code.component';
import { useUser } from '@/state/session.state';

export function PaymentCode({ link }: { link: string }) {
  const { t } = useTranslation('send');
  const { handle } = useUser();
  return (
    <>
      <View className="gap-1 py-4">
        <QrCode value={link} label={t('receive.code')} />
        <FittedText variant="strong" className="text-center">
          {t('receive.anyAmount', { handle })}
        </FittedText>
      </View>
      <CopyRow label={t('receive.handle')} value={`@${handle}`} />
    </>
  );
}
