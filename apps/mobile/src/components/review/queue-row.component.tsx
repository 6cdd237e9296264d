import type { QueuedCheck, QueuedSender, QueuedTransfer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { Text } from '@/components/shared/text.component';
import { showCountry } from '@/locales/countries';
import { showMoney } from '@/locales/numbers';
import { Marks } from './marks.component';

export type Queued = QueuedCheck | QueuedTransfer | QueuedSender;

export const keyOfQueued = (item: Queued) => ('id' in item ? item.id : item.userId);

export const renderQueued = (item: Queued) => <QueueRow item={item} />;

function QueueRow({ item }: { item: Queued }) {
  const { t } = useTranslation('review');
  const { navigate } = useNavigation();
  const handle = t('handle', { handle: item.handle });

  if ('payments' in item) {
    return (
      <Row
        item={item}
        detail={`${handle} · ${t('payments', { count: item.payments })}`}
        figure={showMoney(item.gbpValue, 'GBP')}
        onPress={() => navigate('ReviewSender', { userId: item.userId })}
      />
    );
  }
  if ('payeeName' in item) {
    return (
      <Row
        item={item}
        detail={t('toPayee', { name: item.payeeName })}
        figure={showMoney(item.amount, item.currency)}
        onPress={() => navigate('ReviewTransfer', { id: item.id })}
      />
    );
  }
  return (
    <Row
      item={item}
      detail={`${handle} · ${showCountry(item.country)}`}
      onPress={() => navigate('ReviewCheck', { id: item.id })}
    />
  );
}

interface RowProps {
  item: Queued;
  detail: string;
  figure?: string;
  onPress: () => void;
}

function Row({ item, detail, figure, onPress }: RowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 border-b border-rule py-3 active:opacity-60"
    >
      <Avatar name={item.legalName} />
      <View className="flex-1 gap-1">
        <View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong" numberOfLines={2} className="shrink">
              {item.legalName}
            </Text>
            {!!figure && (
              <Text variant="strong" tabular className="shrink">
                {figure}
              </Text>
            )}
          </View>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <Marks {...item} />
      </View>
    </Pressable>
  );
}
