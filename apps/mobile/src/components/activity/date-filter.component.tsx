import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Chip, ChipChoice } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { listPresetRanges, type DayRange } from '@/hooks/activity/calendar';
import { useTypedRange } from '@/hooks/activity/useTypedRange';
import { showDate } from '@/locales/dates';
import { RangeFields } from './range-fields.component';

interface Props {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

const findPresetRange = ({ from, to }: DayRange) =>
  listPresetRanges().find(preset => preset.from === from && preset.to === to);

export function DateFilter({ range, onChange }: Props) {
  const { t } = useTranslation('activity');
  const [open, setOpen] = useState(false);
  const [from = '', to = ''] = [range.from, range.to].map(day => day && showDate(day));
  const preset = findPresetRange(range)?.name;
  const custom = from && to ? 'between' : from ? 'since' : 'until';
  const label = t(`dates.${preset === 'any' ? 'label' : (preset ?? custom)}`, { from, to });
  const choose = (chosen: DayRange) => {
    setOpen(false);
    onChange({ from: chosen.from, to: chosen.to });
  };
  return (
    <>
      <Chip
        icon={CalendarDays}
        label={label}
        selected={preset !== 'any'}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('dates.label')} onClose={() => setOpen(false)}>
        <ChipChoice
          wrap
          label={t('dates.label')}
          options={listPresetRanges().map(({ name }) => ({
            value: name,
            label: t(`dates.${name}`),
          }))}
          value={preset}
          onChange={name => choose(listPresetRanges().find(each => each.name === name) ?? {})}
        />
        <CustomRange range={range} onChange={choose} />
      </Sheet>
    </>
  );
}

function CustomRange({ range, onChange }: Props) {
  const { t } = useTranslation('activity');
  const typed = useTypedRange(range);
  const apply = () => typed.submit(onChange);
  return (
    <View className="gap-4 pt-4">
      <RangeFields range={typed} onSubmit={apply} />
      <Button label={t('dates.apply')} onPress={apply} />
    </View>
  );
}
