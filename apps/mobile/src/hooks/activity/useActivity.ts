import { activityApi, type ActivityFilter, type TransactionType } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useState } from 'react';
import { callForBytes } from '@/api/call';
import { useApiPages } from '@/api/useApi';
import { useDebounced } from '@/hooks/useDebounced';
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
  const q = useDebounced(search.trim()) || undefined;
  // Days are the phone's, as their headings in the list are.
  const [timeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const query: ActivityFilter = { ...choices, wallet: only ?? choices.wallet, q, timeZone };
  // Offline no answer is coming, and the last one would pass for it.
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
    search,
    setSearch,
    hasChoices,
    isNarrowed: hasChoices || q !== undefined,
    /** Changes whenever the list is another one, which starts at its top. */
    listKey: JSON.stringify(query),
    clear() {
      setChoices({});
      setSearch('');
    },
  };
}

export type Activity = ReturnType<typeof useActivity>;
