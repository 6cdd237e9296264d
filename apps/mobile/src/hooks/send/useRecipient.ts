import { describeRecipient, normaliseRecipient, readRecipient } from '@florin/banking';
import { payeesApi, type PayeeCheck, type To } from '@florin/contract';
import { useState } from 'react';
import { useApiMutation } from '@/api/useApiMutation';
import type { Prefill } from '@/navigation/params/send';
import type { Wish } from './useDraft';

interface Entry {
  text: string;
  /** Stands over any name found in the text. */
  name?: string;
  /** What came with a payee who was picked rather than typed. */
  wish?: Wish;
  /** Nobody is told off while they are still typing. */
  submitted?: boolean;
}

const isDoubtful = ({ result }: PayeeCheck) => result === 'close_match' || result === 'no_match';

function read({ text, name, wish }: Entry) {
  const found = readRecipient(text).map(({ to, ...asked }) => ({
    to: { ...to, ...(!('handle' in to) && name !== undefined && { name }) } as To,
    wish: wish ?? asked,
  }));
  return { found, complete: found.andThen(({ to }) => normaliseRecipient(to)) };
}

/** The recipient field: what it holds, and who that turns out to be. */
export function useRecipient(onConfirmed: (payee: PayeeCheck, wish: Wish) => void) {
  const [entry, setEntry] = useState<Entry>({ text: '' });
  const { found, complete } = read(entry);
  const reading = found.unwrapOr(undefined);
  const confirm = (payee: PayeeCheck) => onConfirmed(payee, reading?.wish ?? {});

  const check = useApiMutation(payeesApi.check, { onError: 'inline', refreshes: [] });
  // Handled here, where the draft is current, and dropped if the field changed meanwhile.
  const [handled, setHandled] = useState<PayeeCheck>();
  if (check.data && check.data !== handled) {
    setHandled(check.data);
    if (!isDoubtful(check.data)) confirm(check.data);
  }

  function edit(next: Entry) {
    check.reset();
    setEntry(next);
  }

  function submit(next: Entry) {
    edit({ ...next, submitted: true });
    read(next).complete.map(to => check.mutate({ body: { to } }));
  }

  const doubt = check.data && isDoubtful(check.data) ? check.data : undefined;
  const problem = entry.submitted && complete.isErr() ? complete.error.message : undefined;

  return {
    text: entry.text,
    reading,
    doubt,
    checking: check.isPending,
    error: (reading ? undefined : problem) ?? check.error?.message,
    nameError: reading && problem,
    setText(text: string) {
      // A typed name outlasts a corrected digit, but not a new payee.
      const isNew = !text.trim() || entry.wish || read({ text }).found.unwrapOr(null)?.to.name;
      edit({ text, name: isNew ? undefined : entry.name });
    },
    setName: (name: string) => edit({ ...entry, name, submitted: false }),
    /** Text that arrived whole, from the clipboard. */
    paste: (text: string) => edit({ text, submitted: readRecipient(text).isErr() }),
    /** A link or a code, which needs no more typing. */
    follow: (text: string) => submit({ text }),
    pick: ({ to, ...wish }: Prefill) =>
      submit({ text: describeRecipient(to), name: to.name, wish }),
    correctName: (name: string) => submit({ ...entry, name }),
    submit: () => submit(entry),
    acceptDoubt: () => doubt && confirm(doubt),
  };
}

export type RecipientEntry = ReturnType<typeof useRecipient>;
