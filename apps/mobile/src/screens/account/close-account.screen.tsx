import { RETENTION_YEARS, ownAccountApi, type ClosureCheck } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { PasswordField } from '@/components/access/account-fields.component';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import { useOnline } from '@/hooks/useOnline';
import { showMoney } from '@/locales/numbers';
import { forgetLink } from '@/platform/links';
import { notify } from '@/state/notice.state';
import { endSession } from '@/state/session.state';

/** The screen where the user can settle each kind of item that prevents closing. */
const FINISHED_ON = {
  payments: undefined,
  standingOrders: 'Activity',
  requests: 'Requests',
  directDebits: 'BankAccount',
  loans: 'Loans',
  investments: 'Applications',
  applications: 'Applications',
  cardPurchases: undefined,
  identityChecks: undefined,
  cases: 'Help',
} as const;

export function CloseAccountScreen() {
  const { t } = useTranslation('profile');
  const online = useOnline();
  const query = useApi(ownAccountApi.checkClosure, {}, { staleTime: 0 });
  const close = useApiMutation(ownAccountApi.close, {
    summary: t('close.summary'),
    onError: 'inline',
  });
  const form = useAccountForm({ password: '' }, async body => {
    await close.mutateAsync({ body });
    await endSession('signedOut');
    forgetLink();
    notify({ message: t('close.closed'), tone: 'success' });
  });

  const footer = query.data?.canClose && (
    <>
      {!!form.refusal && <Callout tone="error" message={form.refusal} />}
      <Button
        variant="danger"
        label={t('close.submit')}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('close.title')} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query}>
        {check =>
          check.canClose ? (
            <View className="gap-4">
              <Text>{t('close.final')}</Text>
              <Text tone="muted">{t('close.records', { years: RETENTION_YEARS })}</Text>
              <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
            </View>
          ) : (
            <Obstacles check={check} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function Obstacles({ check: { balances, open } }: { check: ClosureCheck }) {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useNavigation();
  return (
    <View>
      <Text tone="muted">{t('close.notYet')}</Text>
      {balances.length > 0 && (
        <Section title={t('close.empty')}>
          {balances.map(({ asset, balance }) => (
            <ListRow
              key={asset}
              leading={<AssetIcon asset={asset} size={36} />}
              title={t(`common:assets.${asset}`)}
              trailing={showMoney(balance, asset)}
              onPress={() => navigate('Wallet', { asset })}
            />
          ))}
        </Section>
      )}
      {open.length > 0 && (
        <Section title={t('close.finish')}>
          {open.map(({ kind, count }) => {
            const screen = FINISHED_ON[kind];
            return (
              <ListRow
                key={kind}
                title={t(`close.open.${kind}.title`)}
                subtitle={t(`close.open.${kind}.hint`)}
                trailing={String(count)}
                onPress={
                  screen &&
                  (() =>
                    screen === 'Activity'
                      ? navigate('Tabs', { screen }, { pop: true })
                      : navigate(screen))
                }
              />
            );
          })}
        </Section>
      )}
    </View>
  );
}
