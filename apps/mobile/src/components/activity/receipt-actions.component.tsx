import { receiptsApi, type Receipt } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callForBytes } from '@/api/call';
import { QuickAction } from '@/components/shared/quick-action.component';
import { Text } from '@/components/shared/text.component';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { shareFile } from '@/platform/files';
import { ReceiptLink } from './receipt-link.component';
import { isMoneyOut, isInProgress, isVoid } from './transaction-display';

/** What was spent, with its fee. A purchase has no reference, so it goes by the shop's name. */
const describeBill = ({ asset, total, reference, counterparty }: Receipt) => ({
  asset,
  amount: total.replace('-', ''),
  reference: reference ?? counterparty ?? '',
});

export function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity');
  const { navigate } = useNavigation();
  const online = useOnline();
  const blocked = useMoneyBlock() !== null;
  const { id, repeat, link } = receipt;
  const isSent = isMoneyOut(receipt);
  const sharing = useTask(async () =>
    shareFile({
      name: `florin-receipt-${id.slice(-8)}.pdf`,
      mediaType: 'application/pdf',
      content: await callForBytes(receiptsApi.pdf, { params: { id } }),
    }),
  );

  return (
    <View className="gap-3 border-b border-rule pb-5 pt-1">
      <View className="flex-row">
        <QuickAction
          primary
          label={t('receipt.sharePdf')}
          icon={Share}
          disabled={!online || sharing.isPending}
          onPress={sharing.mutate}
        />
        {link !== 'unavailable' && <ReceiptLink receipt={receipt} />}
        {/* Hidden while the payment is in progress, so that nobody pays twice. */}
        {repeat && !isInProgress(receipt) && (
          <QuickAction
            label={t(isSent ? 'receipt.payAgain' : 'receipt.sendBack')}
            icon={isSent ? Repeat : CornerUpLeft}
            disabled={blocked}
            onPress={() => navigate('PayAgain', repeat)}
          />
        )}
        {isSent && !isVoid(receipt) && (
          <QuickAction
            label={t('receipt.split')}
            icon={Split}
            disabled={!online}
            onPress={() => navigate('NewSplit', describeBill(receipt))}
          />
        )}
      </View>
      {link === 'live' && (
        <Text variant="caption" tone="muted" className="text-center">
          {t('link.live')}
        </Text>
      )}
    </View>
  );
}
