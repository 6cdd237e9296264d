import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Chip, ChipChoice } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { usualRanges, type DayRange } from '@/hooks/activity/calendar';
import { readTypedDate, showDate } from '@/locales/dates';

interface Props {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

const usualOf = ({ from, to }: DayRange) =>
  usualRanges().find(usual => usual.from === from && usual.to === to);

const asTyped = (day = '') => day.split('-').reverse().join('/');

export function DateFilter({ range, onChange }: Props) {
  const { t } = useTranslation('activity');
  const [open, setOpen] = useState(false);
  const [from = '', to = ''] = [range.from, range.to].map(day => day && showDate(day));
  const usual = usualOf(range)?.name;
  const custom = from && to ? 'between' : from ? 'since' : 'until';
  const label = t(`dates.${usual === 'any' ? 'label' : (usual ?? custom)}`, { from, to });
  const choose = (chosen: DayRange) => {
    setOpen(false);
    onChange({ from: chosen.from, to: chosen.to });
  };
  return (
    <>
      <Chip
        icon={CalendarDays}
        label={label}
        selected={usual !== 'any'}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('dates.label')} onClose={() => setOpen(false)}>
        <ChipChoice
          wrap
          label={t('dates.label')}
          options={usualRanges().map(({ name }) => ({ value: name, label: t(`dates.${name}`) }))}
          value={usual}
          onChange={name => choose(usualRanges().find(each => each.name === name) ?? {})}
        />
        <TypedRange range={range} onChange={choose} />
      </Sheet>
    </>
  );
}

function TypedRange({ range, onChange }: Props) {
  const { t } = useTranslation('activity');
  const [typed, setTyped] = useState({ from: asTyped(range.from), to: asTyped(range.to) });
  const [tried, setTried] = useState(false);
  const days = { from: readTypedDate(typed.from), to: readTypedDate(typed.to) };

  function problemOf(end: 'from' | 'to') {
    if (typed[end].trim() && !days[end]) return t('dates.unreadable');
    const isBackwards = end === 'to' && days.from && days.to && days.from > days.to;
    return isBackwards ? t('dates.backwards') : undefined;
  }
  const apply = () => (problemOf('from') || problemOf('to') ? setTried(true) : onChange(days));

  const field = (end: 'from' | 'to', label: string) => (
    <TextField
      className="flex-1"
      label={label}
      placeholder={t('dates.format')}
      keyboardType="numbers-and-punctuation"
      value={typed[end]}
      error={tried ? problemOf(end) : undefined}
      onChangeText={text => setTyped({ ...typed, [end]: text })}
      onSubmitEditing={apply}
    />
  );
  return (
    <View className="gap-4 pt-4">
      <View className="flex-row gap-3">
        {field('from', t('dates.first'))}
        {field('to', t('dates.last'))}
      </View>
      <Button label={t('dates.apply')} onPress={apply} />
    </View>
  );
}
