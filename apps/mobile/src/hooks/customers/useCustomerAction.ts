import { customersApi } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { notify } from '@/state/notice.state';

interface Action {
  kind: 'restrict' | 'lift' | 'clear';
  /** The customer's id, or for `clear` the match's. */
  id: string;
  /** For `lift`, the restriction that the reviewer was shown. */
  version?: string;
}

/** Each action has its own note, so that one is never logged under another. */
const NO_NOTES = { restrict: '', lift: '', clear: '' };

/** Restricting, lifting or clearing a match. A note is kept until it has been sent. */
export function useCustomerAction() {
  const { t } = useTranslation(['customers', 'review']);
  const [action, setAction] = useState<Action>();
  const [notes, setNotes] = useState(NO_NOTES);
  const [missing, setMissing] = useState<string>();
  const [failure, setFailure] = useState<string>();
  useDiscardGuard(Object.values(notes).some(words => words.trim()));
  const note = action ? notes[action.kind] : '';

  function open(next?: Action) {
    setAction(next);
    setMissing(undefined);
    setFailure(undefined);
  }

  const optionsFor = (kind: Action['kind']) => ({
    onSuccess() {
      open(undefined);
      setNotes(NO_NOTES);
      notify({ message: t(`${kind}.done`), tone: 'success' });
    },
    onError({ code, message }: Refusal) {
      if (code !== 'already_decided' && code !== 'case_changed') return setFailure(message);
      open(undefined);
      notify({ message, tone: 'error' });
    },
  });
  const restrict = useApiMutation(customersApi.restrict, optionsFor('restrict'));
  const lift = useApiMutation(customersApi.lift, optionsFor('lift'));
  const clear = useApiMutation(customersApi.clearMatch, optionsFor('clear'));

  function submit() {
    if (!action) return;
    if (!note.trim()) return setMissing(t('review:missing.reject'));
    const { kind, id, version } = action;
    setFailure(undefined);
    if (kind === 'lift') lift.mutate({ params: { id }, body: { note, version } });
    else (kind === 'clear' ? clear : restrict).mutate({ params: { id }, body: { note } });
  }

  function setNote(next: string) {
    if (action) setNotes(before => ({ ...before, [action.kind]: next }));
    setMissing(undefined);
  }

  const busy = restrict.isPending || lift.isPending || clear.isPending;
  return { kind: action?.kind, open, note, setNote, missing, failure, busy, submit };
}

export type CustomerAction = ReturnType<typeof useCustomerAction>;
