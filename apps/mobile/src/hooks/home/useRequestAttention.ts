import { MAX_PAGE_SIZE, requestsApi, type MoneyRequest } from '@florin/contract';
import { toMinor, type Asset } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { showMoney } from '@/locales/numbers';
import type { AttentionItem } from './attention-item';

function useOpenRequests(direction: MoneyRequest['direction'], enabled: boolean) {
  const { navigate } = useNavigation();
  const query = { direction, status: 'open', limit: MAX_PAGE_SIZE } as const;
  const page = useApi(requestsApi.list, { query }, { enabled }).data;
  // One whose payment is in review needs nothing more from the payer.
  const requests = page?.items.filter(({ paymentInReview }) => !paymentInReview) ?? [];
  const [first, another] = requests;
  return {
    first,
    count: requests.length,
    total: showTotal(requests),
    hasMore: !!page?.nextCursor,
    open: () => (first && !another ? navigate('Request', { id: first.id }) : navigate('Requests')),
  };
}

function showTotal(requests: MoneyRequest[]) {
  const totals = new Map<Asset, bigint>();
  for (const { amount, currency } of requests)
    totals.set(currency, (totals.get(currency) ?? 0n) + toMinor(amount, currency));
  return [...totals].map(([currency, minor]) => showMoney(minor, currency)).join(' + ');
}

export function useRequestsToPay(enabled: boolean): AttentionItem | undefined {
  const { t } = useTranslation('home', { keyPrefix: 'attention' });
  const { first, count, total, hasMore, open } = useOpenRequests('incoming', enabled);
  if (!first) return undefined;
  return {
    key: 'toPay',
    icon: ArrowUpRight,
    tone: 'link',
    title: hasMore ? t('toPayMany') : t('toPay', { count, total, name: first.asker.name }),
    onPress: open,
  };
}

export function useMoneyOwed(enabled: boolean): AttentionItem | undefined {
  const { t } = useTranslation('home', { keyPrefix: 'attention' });
  const { first, total, hasMore, open } = useOpenRequests('outgoing', enabled);
  if (!first) return undefined;
  return {
    key: 'owed',
    icon: ArrowDownLeft,
    tone: 'link',
    title: t(hasMore ? 'owedOver' : 'owed', { total }),
    onPress: open,
  };
}
