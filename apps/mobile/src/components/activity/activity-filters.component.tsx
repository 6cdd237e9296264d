import { MAX_SEARCH_LENGTH, TRANSACTION_TYPES } from '@florin/contract';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { Chip, ChipRow } from '@/components/shared/chip.component';
import { DebouncedSearchField } from '@/components/shared/search-field.component';
import { Select } from '@/components/shared/select.component';
import type { Activity } from '@/hooks/activity/useActivity';
import { useWallets } from '@/hooks/useWallets';
import { DateFilter } from './date-filter.component';

export function ActivityFilters({
  activity,
  withWallets,
}: {
  activity: Activity;
  withWallets: boolean;
}) {
  const { t } = useTranslation(['activity', 'common']);
  const wallets = useWallets().data?.items ?? [];
  const { choices, choose, setSearch } = activity;
  const { type, wallet } = choices;

  return (
    <View className="-mt-2 gap-1 pb-1">
      <DebouncedSearchField
        key={activity.searchKey}
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        onSearch={setSearch}
        maxLength={MAX_SEARCH_LENGTH}
        clearLabel={t('search.clear')}
      />
      <ChipRow>
        <Select
          label={t('filter.type')}
          value={type}
          onChange={chosen => choose({ type: chosen })}
          options={[
            { value: undefined, label: t('filter.allTypes') },
            ...TRANSACTION_TYPES.map(value => ({ value, label: t(`kinds.${value}`) })),
          ]}
          trigger={open => (
            <Chip
              icon={ListFilter}
              label={t(type ? `kinds.${type}` : 'filter.type')}
              selected={!!type}
              onPress={open}
            />
          )}
        />
        {withWallets && (
          <Select
            label={t('filter.wallet')}
            value={wallet}
            onChange={chosen => choose({ wallet: chosen })}
            options={[
              { value: undefined, label: t('filter.allWallets') },
              ...wallets.map(({ asset }) => ({
                value: asset,
                label: t(`common:assets.${asset}`),
                leading: <AssetIcon asset={asset} />,
              })),
            ]}
            trigger={open => (
              <Chip
                icon={Wallet}
                label={wallet ?? t('filter.wallet')}
                selected={!!wallet}
                onPress={open}
              />
            )}
          />
        )}
        <DateFilter range={choices} onChange={choose} />
        {activity.hasChoices && (
          <Chip icon={X} label={t('filter.clear')} onPress={activity.clear} />
        )}
      </ChipRow>
    </View>
  );
}
