import { activityApi } from '@florin/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callForBytes, callForText } from '@/api/call';
import { NothingHere } from '@/components/frame/gate.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Awaiting } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Select } from '@/components/shared/select.component';
import { monthsBetween } from '@/hooks/activity/calendar';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { useWallets } from '@/hooks/useWallets';
import { showMonth } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { sharePrinted } from '@/platform/files';
import { useUser } from '@/state/session.state';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { t } = useTranslation('activity');
  const { currency } = route.params;
  const online = useOnline();
  const { createdAt } = useUser();
  // The server's time says which month it is, whatever the phone's clock does.
  const wallets = useWallets();
  const months = wallets.data ? monthsBetween(createdAt, wallets.data.asOf) : [];
  const [chosen, setChosen] = useState<string>();
  const month = chosen ?? months[0];
  const saving = useTask((wanted: string) => {
    const input = { query: { month: wanted, currency } };
    return sharePrinted({
      name: `florin-statement-${currency}-${wanted}.pdf`,
      html: () => callForText(activityApi.statement, input, { accept: 'text/html' }),
      pdf: () => callForBytes(activityApi.statement, input),
    });
  });

  if (currency !== 'GBP' && currency !== 'EUR') return <NothingHere />;
  return (
    <Screen
      title={t('statement.title', { currency })}
      subtitle={t('statement.subtitle')}
      footer={
        month && (
          <>
            {!online && <Callout tone="warning" icon={WifiOff} message={t('statement.offline')} />}
            <Button
              label={t('statement.save')}
              busy={saving.isPending}
              disabled={!online}
              onPress={() => saving.mutate(month)}
            />
          </>
        )
      }
    >
      {month ? (
        <Select
          label={t('statement.month')}
          value={month}
          onChange={setChosen}
          options={months.map((value, index) => ({
            value,
            label: showMonth(value),
            subtitle: index === 0 ? t('statement.soFar') : undefined,
          }))}
        />
      ) : (
        <Awaiting query={wallets} />
      )}
    </Screen>
  );
}
