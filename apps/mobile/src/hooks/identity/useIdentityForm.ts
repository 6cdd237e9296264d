import { kycApi, type KycDetails } from '@florin/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { readTypedDate } from '@/locales/dates';
import {
  discardPhotos,
  useResumedDraft,
  type Answers,
  type FormPurpose,
} from '@/state/identity-draft.state';
import { updateUser } from '@/state/session.state';

const BLANK: Answers = { legalName: '', dob: '', country: '', address: '' };

const toAnswers = (details: KycDetails): Answers => ({
  ...details,
  dob: details.dob.split('-').reverse().join('/'),
});

/** The identity form. It starts from an interrupted draft, or else from the `earlier` answers. */
export function useIdentityForm(
  purpose: FormPurpose,
  earlier: KycDetails | null | undefined,
  onSent: () => void,
) {
  const { t } = useTranslation('identity');
  const [resumed] = useState(() => useResumedDraft.getState().draft);
  const [untouched] = useState(() => (earlier ? toAnswers(earlier) : BLANK));
  const [answers, setAnswers] = useState(resumed?.answers ?? untouched);
  const sending = useApiMutation(purpose === 'identity' ? kycApi.submit : kycApi.changeDetails, {
    summary: t('change.summary'),
    onError: 'inline',
    onSuccess({ status }) {
      if (purpose === 'identity') updateUser({ kycStatus: status });
      onSent();
    },
  });

  const latest = useRef(answers);
  latest.current = answers;
  useEffect(
    () => () => {
      discardPhotos(latest.current);
      useResumedDraft.setState({ draft: null });
    },
    [],
  );

  const dob = readTypedDate(answers.dob) ?? '';

  function submit() {
    const { legalName, country, address, document, selfie } = answers;
    if (!document || !selfie) return;
    const body = new FormData();
    const fields = { legalName: legalName.trim(), country, address: address.trim() };
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    if (purpose === 'identity') body.append('dob', dob);
    body.append('document', document.upload);
    body.append('selfie', selfie.upload);
    sending.mutate({ body });
  }

  return {
    answers,
    dob,
    sending,
    submit,
    resumedAt: resumed?.question,
    hasChanges: answers !== untouched,
    /** The props of the question that asks for one answer. */
    bind: <Name extends keyof Answers>(name: Name) => ({
      value: answers[name],
      onChange: (value: NonNullable<Answers[Name]>) =>
        setAnswers(now => (now[name] === value ? now : { ...now, [name]: value })),
    }),
  };
}
