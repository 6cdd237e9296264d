import { MAX_SPLIT_SHARES, splitsApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { AddSharer } from '@/components/requests/add-sharer.component';
import { BillFields } from '@/components/requests/bill-fields.component';
import { OwnShareRow, ShareRows } from '@/components/requests/share-rows.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { OfflineCallout } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Toggle } from '@/components/shared/toggle.component';
import { useBill } from '@/hooks/requests/useBill';
import { useShares } from '@/hooks/requests/useShares';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOnline } from '@/hooks/useOnline';
import { finishOn } from '@/navigation/navigator';
import type { ScreenProps } from '@/navigation/routes';

const METHODS = ['equal', 'amounts'] as const;

export function NewSplitScreen({ route: { params } }: ScreenProps<'NewSplit'>) {
  const { t } = useTranslation('requests');
  const online = useOnline();
  const bill = useBill(params);
  const shares = useShares(bill);
  const { people, body } = shares;
  const { asset } = bill.amount;
  const isTyped = !params?.amount && !!(bill.amount.text || bill.reference.text);
  const markSaved = useDiscardGuard(isTyped || people.length > 0);
  const create = useApiMutation(splitsApi.create, {
    onSuccess({ id }) {
      markSaved();
      finishOn('Split', { id });
    },
  });

  const footer = (
    <>
      {!!shares.problem && <Callout tone="warning" message={shares.problem} />}
      <OfflineCallout />
      <Button
        label={t('shares.send', { count: people.length })}
        disabled={!body || !online}
        busy={create.isPending}
        onPress={() => body && create.mutate({ body })}
      />
    </>
  );

  return (
    <Screen title={t('split')} footer={footer}>
      <View className="gap-4">
        <BillFields bill={bill} amountLabel={t('shares.total')} />
      </View>
      <Section title={t('shares.people')}>
        <ChipChoice
          label={t('shares.method')}
          options={METHODS.map(value => ({ value, label: t(`shares.methods.${value}`) }))}
          value={shares.method}
          onChange={shares.setMethod}
        />
        <Toggle
          label={t('shares.includeSelf')}
          value={shares.includeSelf}
          onChange={shares.setIncludeSelf}
        />
        {shares.includeSelf && <OwnShareRow amount={shares.amounts?.own} asset={asset} />}
        <ShareRows shares={shares} asset={asset} />
        <View className="pt-4">
          {people.length < MAX_SPLIT_SHARES && <AddSharer shares={shares} />}
        </View>
      </Section>
    </Screen>
  );
}
