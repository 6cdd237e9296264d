import { isZero } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { RecentActivity } from '@/components/activity/recent-activity.component';
import { AttentionStrip } from '@/components/home/attention-strip.component';
import { BalanceCard } from '@/components/home/balance-card.component';
import { InboxButton } from '@/components/home/inbox-button.component';
import { MoneyActions } from '@/components/home/money-actions.component';
import { WalletList } from '@/components/home/wallet-list.component';
import { Badge } from '@/components/shared/badge.component';
import { Callout } from '@/components/shared/callout.component';
import { Deferred } from '@/components/shared/deferred.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState, Staleness } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { useAccess } from '@/hooks/useAccess';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { useService } from '@/hooks/useService';
import { useWallets } from '@/hooks/useWallets';
import { useUser } from '@/state/session.state';
import { ROUTES } from '../areas';

const MORE = [
  { route: 'BankAccount', icon: Landmark, beta: false },
  { route: 'Card', icon: CreditCard, beta: true },
  { route: 'Borrow', icon: HandCoins, beta: false },
  { route: 'Apply', icon: FileText, beta: false },
] as const;

function MoreList() {
  const { t } = useTranslation(['home', 'common']);
  const { navigate } = useNavigation();
  const accessTo = useAccess();
  return (
    <Section title={t('more.title')}>
      {MORE.map(({ route, icon, beta }) => {
        const access = accessTo(ROUTES[route]);
        if (access === 'hidden') return null;
        return (
          <ListRow
            key={route}
            icon={icon}
            title={t(`more.${route}.title`)}
            subtitle={access === 'verify' ? t('common:gate.first') : t(`more.${route}.subtitle`)}
            trailing={beta && <Badge label={t('common:beta')} tone="link" />}
            onPress={() => navigate(route)}
          />
        );
      })}
    </Section>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const client = useQueryClient();
  const wallets = useWallets();
  const { has } = useService();
  const isVerified = useUser().kycStatus === 'passed';
  const canAdd = useMoneyBlock() === null;
  const isEmpty = wallets.data?.items.every(wallet => isZero(wallet.balance));
  // One message says so for the whole screen.
  const isUnreachable = !wallets.data && (wallets.isError || wallets.isPaused);

  return (
    <Screen
      actions={<InboxButton />}
      onRefresh={() => client.refetchQueries({ queryKey: ['GET'], type: 'active' })}
    >
      <Staleness query={wallets} />
      <BalanceCard wallets={wallets.data} />
      <MoneyActions />
      <AttentionStrip />
      {isEmpty && canAdd && (
        <Callout
          className="mb-4"
          icon={Plus}
          title={t('prompts.empty.title')}
          message={t('prompts.empty.message')}
          action={{ label: t('prompts.empty.action'), onPress: () => navigate('AddMoney') }}
        />
      )}
      <QueryState quiet query={wallets} skeleton={<SkeletonRows count={5} />}>
        {data => <WalletList wallets={data} withCrypto={has('crypto')} />}
      </QueryState>
      <Deferred>
        {isVerified && !isUnreachable && <RecentActivity />}
        <MoreList />
      </Deferred>
    </Screen>
  );
}
