import { reviewApi, type FailureReason } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { notify } from '@/state/notice.state';

export type Act = 'approve' | 'reject' | 'ask';

/** A note and a question are kept apart, so that the one can never reach a customer as the other. */
const NOTHING_TYPED = { note: '', question: '' };

/** Approving, rejecting or asking about one case. What is typed outlives its sheet and a failure. */
export function useDecision(id: string) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const [act, setAct] = useState<Act>();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [reason, setReason] = useState<FailureReason>('unconfirmed');
  const [missing, setMissing] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const allowLeaving = useDiscardGuard(!!(typed.note + typed.question).trim());
  const field = act === 'ask' ? 'question' : 'note';
  const text = typed[field];

  function open(next?: Act) {
    setAct(next);
    setMissing(undefined);
    setFailure(undefined);
  }

  const optionsFor = (done: Act) => ({
    onSuccess() {
      open(undefined);
      setTyped(before => ({ ...before, question: '' }));
      notify({ message: t(`done.${done}`), tone: 'success' });
      if (done === 'ask') return;
      allowLeaving();
      if (navigation.canGoBack()) navigation.goBack();
    },
    onError({ code, message }: Refusal) {
      if (code !== 'already_decided') return setFailure(message);
      open(undefined);
      notify({ message, tone: 'error' });
    },
  });
  const approve = useApiMutation(reviewApi.approve, optionsFor('approve'));
  const reject = useApiMutation(reviewApi.reject, optionsFor('reject'));
  const ask = useApiMutation(reviewApi.ask, optionsFor('ask'));

  function submit() {
    const params = { id };
    setFailure(undefined);
    if (act === 'approve') approve.mutate({ params, body: { note: text } });
    else if (act && !text.trim()) setMissing(t(`missing.${act}`));
    else if (act === 'reject') reject.mutate({ params, body: { note: text, reason } });
    else ask.mutate({ params, body: { text } });
  }

  function setText(next: string) {
    setTyped(before => ({ ...before, [field]: next }));
    setMissing(undefined);
  }

  const busy = approve.isPending || reject.isPending || ask.isPending;
  return { act, open, text, setText, reason, setReason, missing, failure, busy, submit };
}
