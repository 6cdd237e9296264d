import {
  MAX_SHEET_BYTES,
  catalogueApi,
  type ImportQuery,
  type ImportResult,
  type SheetCorrections,
} from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTask } from '@/hooks/useTask';
import { pickFile } from '@/platform/files';
import type { PickedFile } from '@/platform/files.types';
import { notify } from '@/state/notice.state';

export const MAX_SHEET_MEGABYTES = MAX_SHEET_BYTES / 2 ** 20;

// Windows and Android each have their own idea of what a .csv file is.
const SHEET_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

interface Draft {
  file: PickedFile;
  corrections: SheetCorrections;
  skipConflicts?: boolean;
}

const buildInput = ({ file, corrections, skipConflicts }: Draft, query: ImportQuery) => ({
  body: file.bytes,
  query: { ...query, skipConflicts, corrections: JSON.stringify(corrections) },
});

/** Picks a sheet, previews it with any cells fixed since, and imports exactly what was previewed. */
export function useSheetImport(onImported: (result: ImportResult) => void) {
  const { t } = useTranslation('catalogue');
  const [draft, setDraft] = useState<Draft>();
  const markSaved = useDiscardGuard(Boolean(draft?.corrections.length));
  const preview = useApiMutation(catalogueApi.import, { onError: 'inline', dryRun: true });

  function check(next = draft) {
    setDraft(next);
    if (next) preview.mutate(buildInput(next, { dryRun: true }));
  }

  const saving = useApiMutation(catalogueApi.import, {
    onSuccess(result) {
      if (!result.saved) {
        notify({ message: t('sheet.overtaken'), tone: 'error' });
        return check();
      }
      markSaved();
      onImported(result);
    },
  });

  const picking = useTask(async () => {
    const file = await pickFile(SHEET_TYPES);
    if (!file) return;
    if (file.bytes.length <= MAX_SHEET_BYTES) return check({ file, corrections: [] });
    notify({ message: t('sheet.tooLarge', { megabytes: MAX_SHEET_MEGABYTES }), tone: 'error' });
  });

  return {
    draft,
    preview,
    isSaving: saving.isPending,
    pick: () => picking.mutate(),
    check: () => check(),
    save: () =>
      draft &&
      preview.data &&
      saving.mutate(buildInput(draft, { previewId: preview.data.previewId })),
    skipConflicts: (skipConflicts: boolean) => draft && check({ ...draft, skipConflicts }),
    fix: (correction: SheetCorrections[number]) =>
      draft && check({ ...draft, corrections: [...draft.corrections, correction] }),
  };
}
