import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { addMonths, listWeeks } from '@/hooks/activity/calendar';
import { showDate, showMonth, showWeekday } from '@/locales/dates';
import { IconButton } from './button.component';
import { Text } from './text.component';

/** Days are `YYYY-MM-DD`. */
interface Props {
  label: string;
  value: string;
  earliest: string;
  latest: string;
  onChange: (day: string) => void;
}

/** A month's calendar. It reaches past the gutters, so that seven targets fit a small phone. */
export function DayPicker({ label, value, earliest, latest, onChange }: Props) {
  const { t } = useTranslation('bank', { keyPrefix: 'calendar' });
  const [month, setMonth] = useState(value.slice(0, 7));
  const weeks = listWeeks(month);

  function renderDay(day: string) {
    if (!day.startsWith(month)) return <View key={day} className="min-h-11 flex-1" />;
    const [isChosen, isAllowed] = [day === value, day >= earliest && day <= latest];
    return (
      <Pressable
        key={day}
        role="radio"
        aria-label={showDate(day)}
        aria-checked={isChosen}
        disabled={!isAllowed}
        onPress={() => onChange(day)}
        className={`min-h-11 flex-1 items-center justify-center rounded active:opacity-60 ${isChosen ? 'bg-ink' : ''}`}
      >
        <Text
          tabular
          variant={isAllowed ? 'smallStrong' : 'small'}
          tone={isChosen ? 'ground' : isAllowed ? 'ink' : 'muted'}
        >
          {Number(day.slice(8))}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="-mx-3.5">
      <View className="flex-row items-center">
        <IconButton
          label={t('previous')}
          icon={ChevronLeft}
          disabled={month <= earliest.slice(0, 7)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text aria-live="polite" variant="strong" className="flex-1 text-center">
          {showMonth(month)}
        </Text>
        <IconButton
          label={t('next')}
          icon={ChevronRight}
          disabled={month >= latest.slice(0, 7)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map(day => (
          <Text key={day} variant="caption" tone="muted" className="flex-1 text-center">
            {showWeekday(day).charAt(0)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label}>
        {weeks.map(week => (
          <View key={week[0]} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}
