import { reportsApi, type ReportCase } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { useAmount } from '@/hooks/useAmount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { notify } from '@/state/notice.state';

export type ReportAction = 'write' | 'answer' | 'decline' | 'reimburse';

/** Each action has its own text, so that a reviewer's note is never sent to the customer. */
const NOTHING_TYPED = { write: '', answer: '', decline: '', reimburse: '' };

/** Writing on one report, or deciding it. Typed text is kept until it has been sent. */
export function useReportAction({ id, version, transaction }: ReportCase) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  // The case is refetched behind the open sheet, but a decision names the version that was read.
  const [opened, setOpened] = useState<{ action: ReportAction; version: string }>();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [missing, setMissing] = useState(false);
  const [failure, setFailure] = useState<string>();
  const amount = useAmount(transaction?.currency ?? 'GBP');
  const allowLeaving = useDiscardGuard(Object.values(typed).some(words => words.trim()));
  const text = opened ? typed[opened.action] : '';

  function open(action?: ReportAction) {
    setOpened(action && { action, version });
    setMissing(false);
    setFailure(undefined);
  }

  const buildOptions = (action: ReportAction) => ({
    onSuccess() {
      open(undefined);
      setTyped(before => ({ ...before, [action]: '' }));
      notify({ message: t(`report.${action}.done`), tone: 'success' });
      if (action === 'write' || action === 'reimburse') return;
      allowLeaving();
      if (navigation.canGoBack()) navigation.goBack();
    },
    onError({ code, message }: Refusal) {
      if (code === 'already_decided') notify({ message, tone: 'error' });
      setFailure(code === 'case_changed' ? t('report.changed') : message);
    },
  });
  const calls = {
    write: useApiMutation(reportsApi.write, buildOptions('write')),
    answer: useApiMutation(reportsApi.answer, buildOptions('answer')),
    decline: useApiMutation(reportsApi.decline, buildOptions('decline')),
    reimburse: useApiMutation(reportsApi.reimburse, buildOptions('reimburse')),
  };

  function submit() {
    setFailure(undefined);
    setMissing(!text.trim());
    if (!opened || !text.trim()) return;
    const { action, version } = opened;
    const params = { id };
    if (action === 'write') calls.write.mutate({ params, body: { text } });
    else if (action !== 'reimburse') calls[action].mutate({ params, body: { text, version } });
    else calls.reimburse.mutate({ params, body: { amount: amount.decimal, note: text, version } });
  }

  function setText(next: string) {
    if (opened) setTyped(before => ({ ...before, [opened.action]: next }));
    setMissing(false);
  }

  const action = opened?.action;
  const busy = Object.values(calls).some(call => call.isPending);
  // An amount that cannot be read must not pass for an empty one, which means everything.
  const isBlocked = action === 'reimburse' && amount.text.trim() !== '' && !amount.decimal;
  return { action, open, text, setText, amount, missing, failure, busy, isBlocked, submit };
}
