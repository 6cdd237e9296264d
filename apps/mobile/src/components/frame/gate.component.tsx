import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/empty-state.component';
import { Awaiting } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useAccess } from '@/hooks/useAccess';
import { useService } from '@/hooks/useService';
import type { AccessRequirements } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function NothingHere() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = () => navigation.navigate('Tabs', { screen: 'Wallets' }, { pop: true });
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('gate.missingTitle')}
        message={t('gate.missing')}
        action={{ label: t('gate.goHome'), onPress: goHome }}
      />
    </Screen>
  );
}

/** Checks access to a screen, however it was reached: by a tap, a link or a notification. */
export function Gate({ needs, children }: { needs: AccessRequirements; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verdict = useAccess()(needs);
  const { query, service } = useService();
  const pending = useUser().kycStatus === 'pending';

  if (verdict === 'open') return children;
  if (needs.feature && !service)
    return (
      <Screen>
        <Awaiting query={query} />
      </Screen>
    );
  if (verdict === 'hidden') return <NothingHere />;
  return (
    <Screen>
      <EmptyState
        icon={ShieldCheck}
        title={t('gate.first')}
        message={t(pending ? 'gate.pending' : 'gate.verify')}
        action={{
          label: t(pending ? 'gate.seeCheck' : 'verifyIdentity'),
          variant: 'primary',
          onPress: () => navigation.navigate('Identity'),
        }}
      />
    </Screen>
  );
}
