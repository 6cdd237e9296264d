import { MAX_PAGE_SIZE, activityApi, lendingApi, supportApi } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { useUpcoming } from '@/hooks/bank/useUpcoming';
import { useService } from '@/hooks/useService';
import { showMoney } from '@/locales/numbers';
import { useUser } from '@/state/session.state';
import type { AttentionItem } from './attention-item';
import { useMoneyOwed, useRequestsToPay } from './useRequestAttention';

/** At most one row of each kind, so that the strip stays short however much is waiting. */
export function useMoneyAttention() {
  const enabled = useUser().kycStatus === 'passed';
  const items = [
    useLoansAtRisk(enabled),
    useQuestions(enabled),
    useCaseReplies(),
    useShortPayments(),
    useRequestsToPay(enabled),
    useMoneyOwed(enabled),
  ];
  return items.flatMap(item => item ?? []);
}

function useLoansAtRisk(isVerified: boolean): AttentionItem | undefined {
  const { t } = useTranslation('home', { keyPrefix: 'attention' });
  const { navigate } = useNavigation();
  const enabled = useService().has('lending') && isVerified;
  const query = { kind: 'crypto_backed', limit: MAX_PAGE_SIZE } as const;
  const loans = useApi(lendingApi.list, { query }, { enabled }).data?.items ?? [];
  const [loan, ...others] = loans.filter(({ atRisk, overdue }) => atRisk || overdue);
  if (!loan) return undefined;
  return {
    key: 'loans',
    icon: TriangleAlert,
    tone: 'negative',
    title: t('loans', { count: others.length + 1 }),
    message: t('loansAdvice'),
    onPress: () => (others.length > 0 ? navigate('Loans') : navigate('Loan', { id: loan.id })),
  };
}

function useQuestions(enabled: boolean): AttentionItem | undefined {
  const { t } = useTranslation('home', { keyPrefix: 'attention' });
  const { navigate } = useNavigation();
  const [first, ...others] = useApi(activityApi.questions, {}, { enabled }).data?.items ?? [];
  if (!first) return undefined;
  return {
    key: 'questions',
    icon: MessageCircle,
    tone: 'warning',
    title: t('questions', { count: others.length + 1, name: first.payeeName }),
    onPress: () => navigate('Payment', { transferId: first.transferId }),
  };
}

function useCaseReplies(): AttentionItem | undefined {
  const { t } = useTranslation('home', { keyPrefix: 'attention' });
  const { navigate } = useNavigation();
  const cases = useApi(supportApi.list, { query: { limit: MAX_PAGE_SIZE } }).data?.items ?? [];
  const [first, ...others] = cases.filter(
    ({ status, lastWord }) => status === 'open' && lastWord === 'reviewer',
  );
  if (!first) return undefined;
  return {
    key: 'cases',
    icon: MessageCircle,
    tone: 'warning',
    title: t('cases', { count: others.length + 1 }),
    onPress: () => (others.length > 0 ? navigate('Help') : navigate('Case', { id: first.id })),
  };
}

function useShortPayments(): AttentionItem | undefined {
  const { t } = useTranslation('home', { keyPrefix: 'attention' });
  const { navigate } = useNavigation();
  const [first, ...others] = useUpcoming().data?.items.filter(({ shortfall }) => shortfall) ?? [];
  if (!first?.shortfall) return undefined;
  const amount = showMoney(first.shortfall, first.currency);
  return {
    key: 'shortPayments',
    icon: CalendarClock,
    tone: 'warning',
    title: t('short', { count: others.length + 1, amount, name: first.payee }),
    onPress: () => navigate('Tabs', { screen: 'Activity' }),
  };
}
