import {
  OFFER_KINDS,
  type OfferCategory,
  type OfferKind,
  type OfferList,
  type OfferSort,
} from '@florin/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showChoice } from '@/components/catalogue/offer-fields';
import { Button } from '@/components/shared/button.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { Chip, ChipRow } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Toggle } from '@/components/shared/toggle.component';
import { i18n } from '@/locales';
import { changeFilters, chooseInsuranceKind, clearFilters, useMarket } from '@/state/market.state';

interface FilterOptions {
  sorts: OfferSort[];
  switches: ('noFees' | 'noBonus')[];
}

const FILTER_OPTIONS: Record<OfferCategory, FilterOptions> = {
  savings: { sorts: ['best', 'rate', 'checked'], switches: ['noBonus', 'noFees'] },
  loan: { sorts: ['best', 'rate', 'checked'], switches: [] },
  mortgage: {
    sorts: ['best', 'monthly', 'rate', 'total', 'checked'],
    switches: ['noFees'],
  },
  investment: { sorts: ['best', 'rate', 'checked'], switches: ['noFees'] },
  insurance: { sorts: ['best', 'monthly', 'checked'], switches: ['noFees'] },
};

export const showSort = (sort: OfferSort, category: OfferCategory) =>
  i18n.t(sort === 'best' || sort === 'rate' ? `sorts.${sort}.${category}` : `sorts.${sort}`, {
    ns: 'marketplace',
  });

interface OfferedProps<T> {
  label: string;
  /** Undefined while a list loads. */
  offered: T[] | undefined;
  chosen: T | undefined;
  show: (value: T) => string;
  onChoose: (value: T) => void;
}

/** A choice among what is on offer. If the chosen one is not, it moves to the first that is. */
function OfferedChoice<T>({ label, offered, chosen, show, onChoose }: OfferedProps<T>) {
  // The last choices stay on show while another list loads.
  const [values, setValues] = useState(offered ?? []);
  if (offered && String(offered) !== String(values)) setValues(offered);
  const instead = chosen && offered?.includes(chosen) ? undefined : offered?.[0];
  useEffect(() => {
    if (instead) onChoose(instead);
  }, [instead, onChoose]);

  if (values.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {values.map(value => (
        <Chip
          key={String(value)}
          role="radio"
          label={show(value)}
          selected={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

const chooseDealLength = (dealMonths: number) => changeFilters({ dealMonths });

interface Props {
  category: OfferCategory;
  list: OfferList | undefined;
}

/** The filters that sit beside the Filters chip. */
function QuickFilters({ category, list }: Props) {
  const { t } = useTranslation('marketplace');
  const { kind, isa, dealMonths } = useMarket(market => market.filters);
  if (category === 'mortgage')
    return (
      <OfferedChoice
        key={category}
        label={t('filters.dealLength')}
        offered={list?.dealLengths}
        chosen={dealMonths}
        show={months =>
          months % 12
            ? t('filters.dealMonths', { months })
            : t('filters.dealYears', { years: months / 12 })
        }
        onChoose={chooseDealLength}
      />
    );
  if (category === 'insurance')
    return (
      <OfferedChoice<OfferKind>
        key={category}
        label={t('facts.kind')}
        offered={list && OFFER_KINDS.insurance.filter(each => list.kinds.includes(each))}
        chosen={kind}
        show={showChoice}
        onChoose={chooseInsuranceKind}
      />
    );
  return (
    <View role="group" aria-label={t('facts.kind')} className="flex-row gap-2">
      {category === 'savings' && (
        <Chip
          role="checkbox"
          label={t('filters.isa')}
          selected={isa}
          onPress={() => changeFilters({ isa: !isa || undefined })}
        />
      )}
      {OFFER_KINDS[category].map(each => (
        <Chip
          key={each}
          role="checkbox"
          label={showChoice(each)}
          selected={each === kind}
          onPress={() => changeFilters({ kind: each === kind ? undefined : each })}
        />
      ))}
    </View>
  );
}

export function Filters({ category, list }: Props) {
  const { t } = useTranslation(['marketplace', 'common']);
  const [open, setOpen] = useState(false);
  const filters = useMarket(market => market.filters);
  const { kind, sort = 'best', noFees, noBonus, meetsCriteria } = filters;
  const isMortgage = category === 'mortgage';
  const count = [noFees, noBonus, meetsCriteria, isMortgage && kind].filter(Boolean).length;
  const { sorts, switches } = FILTER_OPTIONS[category];

  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          label={count > 0 ? t('filters.active', { count }) : t('filters.chip')}
          selected={count > 0}
          onPress={() => setOpen(true)}
        />
        <QuickFilters category={category} list={list} />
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
        {isMortgage && (
          <ChipField
            wrap
            className="pt-4"
            label={t('facts.kind')}
            value={kind}
            onChange={chosen => changeFilters({ kind: chosen })}
            options={[
              { value: undefined, label: t('filters.any') },
              ...OFFER_KINDS.mortgage.map(value => ({ value, label: showChoice(value) })),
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
