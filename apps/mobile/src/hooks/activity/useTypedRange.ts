import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTypedDate } from '@/locales/dates';
import type { DayRange } from './calendar';

type End = keyof DayRange;

const formatForInput = (day = '') => day.split('-').reverse().join('/');

/** The state of `RangeFields`. An end may be left empty unless `needsBoth`. */
export function useTypedRange(initial: DayRange, needsBoth = false) {
  const { t } = useTranslation('activity');
  const [typed, setTyped] = useState({
    from: formatForInput(initial.from),
    to: formatForInput(initial.to),
  });
  const [tried, setTried] = useState(false);
  const days = { from: readTypedDate(typed.from), to: readTypedDate(typed.to) };

  function validateEnd(end: End) {
    if ((needsBoth || typed[end].trim()) && !days[end]) return t('dates.unreadable');
    const isBackwards = end === 'to' && days.from && days.to && days.from > days.to;
    return isBackwards ? t('dates.backwards') : undefined;
  }

  return {
    bind: (end: End) => ({
      value: typed[end],
      error: tried ? validateEnd(end) : undefined,
      onChangeText: (text: string) => setTyped({ ...typed, [end]: text }),
    }),
    /** Passes on the days, or shows what is wrong with them. */
    submit: (onValid: (range: DayRange) => void) =>
      validateEnd('from') || validateEnd('to') ? setTried(true) : onValid(days),
  };
}

export type TypedRange = ReturnType<typeof useTypedRange>;
