import { kycApi } from '@florin/contract';
import { useEffect, useRef, useState } from 'react';
import { useApiMutation } from '@/api/useApiMutation';
import { readTypedDate } from '@/locales/dates';
import type { Photo } from '@/platform/camera.types';
import { updateUser } from '@/state/session.state';

interface Answers {
  legalName: string;
  dob: string;
  country: string;
  address: string;
  document?: Photo;
  selfie?: Photo;
}

export function useIdentityForm(onSent: () => void) {
  const [answers, setAnswers] = useState<Answers>({
    legalName: '',
    dob: '',
    country: '',
    address: '',
  });
  const sending = useApiMutation(kycApi.submit, {
    onError: 'inline',
    onSuccess({ status }) {
      updateUser({ kycStatus: status });
      onSent();
    },
  });

  // Identity photos do not stay on the device, whether they were sent or not.
  const latest = useRef(answers);
  latest.current = answers;
  useEffect(
    () => () => {
      latest.current.document?.discard();
      latest.current.selfie?.discard();
    },
    [],
  );

  const dob = readTypedDate(answers.dob) ?? '';

  function submit() {
    const { legalName, country, address, document, selfie } = answers;
    if (!document || !selfie) return;
    const body = new FormData();
    const fields = { legalName: legalName.trim(), dob, country, address: address.trim() };
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('document', document.upload);
    body.append('selfie', selfie.upload);
    sending.mutate({ body });
  }

  return {
    answers,
    dob,
    sending,
    submit,
    /** The props of the question that asks for one answer. */
    bind: <Name extends keyof Answers>(name: Name) => ({
      value: answers[name],
      onChange: (value: NonNullable<Answers[Name]>) =>
        setAnswers(now => ({ ...now, [name]: value })),
    }),
  };
}
