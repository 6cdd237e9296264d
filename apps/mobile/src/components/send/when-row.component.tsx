import { FREQUENCIES, MAX_YEARS_AHEAD } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { DayPicker } from '@/components/shared/day-picker.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { addDays } from '@/hooks/activity/calendar';
import { describeSchedule, findEarliestDay, findFirstDay } from '@/hooks/send/schedule';
import type { Draft } from '@/hooks/send/useDraft';
import { useToday } from '@/hooks/useToday';
import type { Schedule } from '@/navigation/params/send';
import { ChoiceRow } from './choice-row.component';

const DAYS_IN_EVERY_MONTH = 28;

/** When a payment goes: now, on a date, weekly or monthly. */
export function WhenRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation('bank');
  const today = useToday();
  const [open, setOpen] = useState(false);
  const { schedule } = draft;
  const choose = (chosen?: Schedule) =>
    draft.dispatch({ type: 'scheduleChosen', schedule: chosen });
  const close = () => setOpen(false);
  const description = describeSchedule(schedule, today);
  const isConverted = draft.recipientCurrency !== draft.currency;

  return (
    <>
      <ChoiceRow
        label={t('when.label')}
        value={description}
        note={schedule && isConverted ? t('when.converted') : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('when.label')}
        onClose={close}
        footer={<Button label={t('when.done')} onPress={close} />}
      >
        <ChipChoice
          wrap
          label={t('when.label')}
          options={[
            { value: undefined, label: t('when.now') },
            ...FREQUENCIES.map(value => ({ value, label: t(`frequency.${value}`) })),
          ]}
          value={schedule?.frequency}
          onChange={frequency => choose(frequency && { ...schedule, frequency })}
        />
        {schedule && <FirstDay schedule={schedule} today={today} onChange={choose} />}
      </Sheet>
    </>
  );
}

interface FirstDayProps {
  schedule: Schedule;
  today: string;
  onChange: (schedule: Schedule) => void;
}

function FirstDay({ schedule, today, onChange }: FirstDayProps) {
  const { t } = useTranslation('bank');
  const { frequency } = schedule;
  const day = findFirstDay(schedule, today);
  const isMonthEnd = frequency === 'monthly' && Number(day.slice(8)) > DAYS_IN_EVERY_MONTH;
  return (
    <View className="pt-2">
      <DayPicker
        label={t(frequency === 'once' ? 'order.date' : 'when.firstDay')}
        value={day}
        earliest={findEarliestDay(frequency, today)}
        latest={addDays(today, MAX_YEARS_AHEAD * 365)}
        onChange={date => onChange({ frequency, date })}
      />
      <Text variant="small" tone="muted">
        {isMonthEnd ? t('when.monthEnd') : t('when.advice')}
      </Text>
    </View>
  );
}
