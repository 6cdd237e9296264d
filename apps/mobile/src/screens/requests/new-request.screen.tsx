import { bankAccountsApi, requestsApi } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { BillFields } from '@/components/requests/bill-fields.component';
import { KnownPeople } from '@/components/requests/known-people.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { OfflineCallout } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { TextField } from '@/components/shared/text-field.component';
import { useBill } from '@/hooks/requests/useBill';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOnline } from '@/hooks/useOnline';
import { finishOn } from '@/navigation/navigator';
import type { ScreenProps } from '@/navigation/routes';

const METHODS = ['handle', 'link'] as const;

export function NewRequestScreen({ route: { params } }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation(['requests', 'common']);
  const online = useOnline();
  const bill = useBill({ asset: params?.asset });
  const [method, setMethod] = useState<(typeof METHODS)[number]>('handle');
  const [handle, setHandle] = useState(params?.handle ? `@${params.handle}` : '');
  const markSaved = useDiscardGuard(!!(bill.amount.text || bill.reference.text));
  const create = useApiMutation(requestsApi.create, {
    onError: 'inline',
    onSuccess({ id }) {
      markSaved();
      finishOn('Request', { id });
    },
  });
  const isByLink = method === 'link';
  const body =
    bill.body && (isByLink ? bill.body : handle.trim() && { ...bill.body, from: { handle } });
  // A refusal is about what was sent, so it goes once the form says something else.
  const isUnchanged = JSON.stringify(body) === JSON.stringify(create.variables?.body);
  const refusal = isUnchanged ? create.error : null;
  const isAboutHandle = refusal?.code === 'recipient_not_found';

  const footer = (
    <>
      {refusal && !isAboutHandle && <Callout tone="error" message={refusal.message} />}
      <OfflineCallout />
      <Button
        label={t(isByLink ? 'form.makeLink' : 'form.send')}
        disabled={!body || !online}
        busy={create.isPending}
        onPress={() => body && create.mutate({ body })}
      />
    </>
  );

  return (
    <Screen title={t('request')} footer={footer}>
      <View className="gap-4">
        <BillFields bill={bill} amountLabel={t('common:amount')} />
        <ChipField
          wrap
          label={t('form.from')}
          options={METHODS.map(value => ({ value, label: t(`form.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {isByLink ? (
          <LinkHint currency={bill.amount.asset} />
        ) : (
          <>
            <TextField
              label={t('form.handle')}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              value={handle}
              error={isAboutHandle ? refusal.message : undefined}
              onChangeText={setHandle}
            />
            {!handle && <KnownPeople onPick={person => setHandle(`@${person.handle}`)} />}
          </>
        )}
      </View>
    </Screen>
  );
}

/** A link's page has bank details only for a currency in which the operator has an account. */
function LinkHint({ currency }: { currency: Asset }) {
  const { t } = useTranslation('requests');
  const accounts = useApi(bankAccountsApi.payInDetails).data?.accounts;
  if (!accounts) return null;
  const takesBanks = accounts.some(account => account.currency === currency);
  return (
    <Callout message={takesBanks ? t('form.linkHint') : t('form.florinOnlyHint', { currency })} />
  );
}
