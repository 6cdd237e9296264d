import { OFFER_KINDS, type OfferCategory, type OfferSort } from '@florin/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showChoice } from '@/components/catalogue/offer-fields';
import { Button } from '@/components/shared/button.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { Chip, ChipRow } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Toggle } from '@/components/shared/toggle.component';
import { i18n } from '@/locales';
import { showTerm } from '@/locales/dates';
import { changeFilters, clearFilters, useMarket } from '@/state/market.state';

interface Suited {
  sorts: OfferSort[];
  switches: ('noFees' | 'noBonus')[];
  fixedFor?: number[];
}

const SUITED: Record<OfferCategory, Suited> = {
  savings: { sorts: ['best', 'rate', 'checked'], switches: ['noBonus', 'noFees'] },
  loan: { sorts: ['best', 'rate', 'checked'], switches: [] },
  mortgage: {
    sorts: ['best', 'monthly', 'rate', 'checked'],
    switches: ['noFees'],
    fixedFor: [24, 36, 60, 120],
  },
  investment: { sorts: ['best', 'rate', 'checked'], switches: ['noFees'] },
  insurance: { sorts: ['best', 'monthly', 'checked'], switches: ['noFees'] },
};

export const showSort = (sort: OfferSort, category: OfferCategory) =>
  i18n.t(sort === 'best' || sort === 'rate' ? `sorts.${sort}.${category}` : `sorts.${sort}`, {
    ns: 'marketplace',
  });

export function Filters({ category }: { category: OfferCategory }) {
  const { t } = useTranslation(['marketplace', 'common']);
  const [open, setOpen] = useState(false);
  const filters = useMarket(market => market.filters);
  const { kind, sort = 'best', ...narrowing } = filters;
  const count = Object.values(narrowing).filter(Boolean).length;
  const { sorts, switches, fixedFor } = SUITED[category];

  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          label={count > 0 ? t('filters.active', { count }) : t('filters.chip')}
          selected={count > 0}
          onPress={() => setOpen(true)}
        />
        {OFFER_KINDS[category].map(each => (
          <Chip
            key={each}
            role="checkbox"
            label={showChoice(each)}
            selected={each === kind}
            onPress={() => changeFilters({ kind: each === kind ? undefined : each })}
          />
        ))}
      </ChipRow>
      <Sheet
        open={open}
        title={t('filters.title')}
        onClose={() => setOpen(false)}
        footer={
          <View className="flex-row gap-2">
            <Button variant="secondary" label={t('filters.clear')} onPress={clearFilters} />
            <Button className="flex-1" label={t('common:done')} onPress={() => setOpen(false)} />
          </View>
        }
      >
        <ChipField
          wrap
          className="pt-2"
          label={t('filters.sort')}
          value={sort}
          onChange={chosen => changeFilters({ sort: chosen })}
          options={sorts.map(value => ({ value, label: showSort(value, category) }))}
        />
        {fixedFor && (
          <ChipField
            wrap
            className="pt-4"
            label={t('filters.fixedMonths')}
            value={filters.fixedMonths}
            onChange={fixedMonths => changeFilters({ fixedMonths })}
            options={[
              { value: undefined, label: t('filters.any') },
              ...fixedFor.map(value => ({ value, label: showTerm(value) })),
            ]}
          />
        )}
        {[...switches, 'meetsCriteria' as const].map(name => (
          <Toggle
            key={name}
            label={t(`filters.${name}`)}
            value={filters[name] ?? false}
            onChange={on => changeFilters({ [name]: on || undefined })}
          />
        ))}
      </Sheet>
    </>
  );
}
