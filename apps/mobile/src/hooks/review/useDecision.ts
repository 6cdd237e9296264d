import { reviewApi, type FailureReason } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { notify } from '@/state/notice.state';

export type ReviewAction = 'approve' | 'reject' | 'ask';

/** Each action has its own text, so that a note is not logged under another or sent as a question. */
const NOTHING_TYPED: Record<ReviewAction, string> = { approve: '', reject: '', ask: '' };

/** Set for a payment: whether its payee is taken for a fraud, by default and already. */
export interface PayeeRisk {
  fraudByDefault: boolean;
  isKnownFraud: boolean;
}

/** Approving, rejecting or asking about one case. Typed text is kept until it has been sent. */
export function useDecision(id: string, version?: string, payee?: PayeeRisk) {
  const { t } = useTranslation(['review', 'customers']);
  const navigation = useNavigation();
  const [act, setAct] = useState<ReviewAction>();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [reason, setReason] = useState<FailureReason>('unconfirmed');
  const [chosenFraud, setFraud] = useState<boolean>();
  const fraud = chosenFraud ?? payee?.fraudByDefault;
  const [clearPayee, setClearPayee] = useState(false);
  const [restricts, setRestricts] = useState(false);
  const [missing, setMissing] = useState<string>();
  const [failure, setFailure] = useState<string>();
  // The case is refetched behind the open sheet, but an approval must name the version that the
  // reviewer saw. A newer one is used only after a refusal has told them that the case changed.
  const [shown, setShown] = useState({ version, refused: false });
  if (shown.refused && shown.version !== version) setShown({ version, refused: false });
  const allowLeaving = useDiscardGuard(Object.values(typed).some(words => words.trim()));
  const text = act ? typed[act] : '';

  function open(next?: ReviewAction) {
    setAct(next);
    setShown({ version, refused: false });
    setMissing(undefined);
    setFailure(undefined);
  }

  const optionsFor = (done: ReviewAction) => ({
    onSuccess() {
      open(undefined);
      setTyped(before => ({ ...before, ask: '' }));
      const message = restricts ? t('customers:flagged.rejectedAndRestricted') : t(`done.${done}`);
      notify({ message, tone: 'success' });
      if (done === 'ask') return;
      allowLeaving();
      if (navigation.canGoBack()) navigation.goBack();
    },
    onError({ code, message }: Refusal) {
      if (code === 'case_changed' || code === 'wrong_state') {
        setShown(before => ({ ...before, refused: true }));
      }
      if (code === 'case_changed') return setFailure(t('changed'));
      if (code !== 'already_decided') return setFailure(message);
      open(undefined);
      notify({ message, tone: 'error' });
    },
  });
  const approve = useApiMutation(reviewApi.approve, optionsFor('approve'));
  const reject = useApiMutation(reviewApi.reject, optionsFor('reject'));
  const ask = useApiMutation(reviewApi.ask, optionsFor('ask'));

  function submit({ restrict = false } = {}) {
    const params = { id };
    setRestricts(restrict);
    setFailure(undefined);
    if (act === 'approve')
      approve.mutate({ params, body: { note: text, version: shown.version, clearPayee } });
    else if (act && !text.trim()) setMissing(t(`missing.${act}`));
    else if (act === 'reject')
      reject.mutate({ params, body: { note: text, reason, fraud, restrict } });
    else ask.mutate({ params, body: { text } });
  }

  function setText(next: string) {
    if (act) setTyped(before => ({ ...before, [act]: next }));
    setMissing(undefined);
  }

  const busy = approve.isPending || reject.isPending || ask.isPending;
  return {
    act,
    open,
    text,
    setText,
    reason,
    setReason,
    fraud,
    setFraud,
    clearPayee,
    setClearPayee,
    restricts,
    missing,
    failure,
    busy,
    submit,
  };
}
