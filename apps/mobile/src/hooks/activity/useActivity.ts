import { activityApi, type ActivityFilter, type TransactionType } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useState } from 'react';
import { callForBytes } from '@/api/call';
import { useApiPages } from '@/api/useApi';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { shareFile } from '@/platform/files';
import type { DayRange } from './calendar';

interface Choices extends DayRange {
  type?: TransactionType;
  wallet?: Asset;
}

/** The log as filtered and searched, and its export. `only` keeps it to one wallet. */
export function useActivity(only?: Asset) {
  const [choices, setChoices] = useState<Choices>({});
  const [search, setSearch] = useState('');
  const [timesCleared, setTimesCleared] = useState(0);
  const q = search || undefined;
  // Date filters use the phone's time zone, as the list's headings do.
  const [timeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const query: ActivityFilter = { ...choices, wallet: only ?? choices.wallet, q, timeZone };
  // While offline, the previous results would be mistaken for those of the new filter.
  const log = useApiPages(activityApi.list, { query }, { keepPrevious: useOnline() });
  const saving = useTask(async () =>
    shareFile({
      name: 'florin-activity.csv',
      mediaType: 'text/csv',
      content: await callForBytes(activityApi.export, { query }),
    }),
  );
  const hasChoices = Object.values(choices).some(Boolean);
  return {
    log,
    saving,
    choices,
    choose: (changes: Choices) => setChoices(chosen => ({ ...chosen, ...changes })),
    setSearch,
    /** Changes when the filters are cleared, so that the search field starts again empty. */
    searchKey: timesCleared,
    hasChoices,
    isNarrowed: hasChoices || q !== undefined,
    /** Changes with the filters, so that the list scrolls back to its top. */
    listKey: JSON.stringify(query),
    clear() {
      setChoices({});
      setSearch('');
      setTimesCleared(times => times + 1);
    },
  };
}

export type Activity = ReturnType<typeof useActivity>;
