import type { Asset } from '@florin/money';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/shared/amount-field.component';
import { Avatar } from '@/components/shared/avatar.component';
import { IconButton } from '@/components/shared/button.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import type { Shares } from '@/hooks/requests/useShares';
import { useUser } from '@/state/session.state';

export function OwnShareRow({ amount, asset }: { amount?: bigint | string; asset: Asset }) {
  const { t } = useTranslation('requests');
  const { legalName, handle } = useUser();
  return (
    <ListRow
      leading={<Avatar name={legalName ?? handle} />}
      title={t('shares.you')}
      subtitle={t('shares.own')}
      trailing={amount !== undefined && <MoneyText amount={amount} asset={asset} />}
    />
  );
}

/** The people in a split that is being written, each with their share. */
export function ShareRows({ shares, asset }: { shares: Shares; asset: Asset }) {
  const { t } = useTranslation('requests');
  const isEqual = shares.method === 'equal';
  return shares.people.map(({ key, name, handle, amount, setText, remove }, index) => {
    const equalShare = isEqual && shares.amounts?.others[index];
    return (
      <ListRow
        key={key}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={handle ? `@${handle}` : t('shares.byLink')}
        trailing={
          <View className="flex-row items-center gap-1">
            <IconButton label={t('shares.remove', { name })} icon={X} onPress={remove} />
            {!!equalShare && <MoneyText amount={equalShare} asset={asset} />}
            {!isEqual && (
              <AmountField
                hideLabel
                className={amount.error ? 'w-44' : 'w-[88px]'}
                label={t('shares.share', { name })}
                placeholder="0"
                trailing={null}
                amount={{ ...amount, setText }}
              />
            )}
          </View>
        }
      />
    );
  });
}
